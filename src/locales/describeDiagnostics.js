// A check is the `{ title, detail, result }` of a `CheckRow`.

import { getLocalDate } from '../domain/dates';
import { BREATHWORK_SOURCE_ID } from '../domain/sources';
import { describeLockedApps } from './describeLock';
import { getSourceName } from './describeSource';
import { formatDate, formatTime } from './format';
import { i18n } from './i18n';

export function listLockChecks(
  { screenTimeAccess, enforcement, canNotify },
  { session, lockState },
) {
  const accessChecks = screenTimeAccess
    ? screenTimeAccess.steps.map(({ id, isGranted }) => createPermissionCheck(id, isGranted))
    : [createUnknownCheck('screenTime')];
  const enforcementChecks = enforcement
    ? listEnforcementChecks(enforcement, session)
    : [createUnknownCheck('enforcement')];
  const lockedAppsCheck = {
    title: i18n.t('settings.lockedApps'),
    detail: describeLockedApps(lockState),
    result: lockState.status === 'enforced' ? 'passed' : 'failed',
  };
  return [
    ...accessChecks,
    lockedAppsCheck,
    ...enforcementChecks,
    createOptionalCheck('notifications', canNotify),
  ];
}

export function listEarningChecks({ healthAccess, lastReadTimes }, snapshot) {
  const { sources, rules, lastBackgroundRunAt } = snapshot;
  const measuredSources = sources.filter(
    ({ id, enabled }) =>
      id !== BREATHWORK_SOURCE_ID && (enabled || rules.some((rule) => rule.sourceId === id)),
  );
  return [
    createOptionalCheck('health', healthAccess && healthAccess.status === 'granted'),
    ...measuredSources.map((source) => createSourceCheck(source, lastReadTimes?.[source.id])),
    lastBackgroundRunAt
      ? createCheck('background', 'lastRun', 'passed', lastBackgroundRunAt)
      : createCheck('background', 'neverRun', 'neutral'),
  ];
}

/** Returns the heading of a log entry, such as "Jan 10, 6:15 PM · shield · 3 times". */
export function describeLogEntry({ at, scope, count }) {
  return i18n.t('diagnostics.logEntry', { ...formatMoment(at), scope, count });
}

function listEnforcementChecks({ isRunning, scheduledEndAt, isBatteryOptimized }, session) {
  const checks = [
    createCheck('enforcement', isRunning ? 'running' : 'stopped', isRunning ? 'passed' : 'failed'),
    scheduledEndAt === null
      ? createCheck(
          'scheduledEnd',
          session ? 'missingEnd' : 'noUnlock',
          session ? 'failed' : 'neutral',
        )
      : createCheck('scheduledEnd', 'endsAt', 'passed', scheduledEndAt),
  ];
  if (isBatteryOptimized === null) return checks;
  const detail = isBatteryOptimized ? 'batteryRestricted' : 'batteryUnrestricted';
  return [...checks, createCheck('battery', detail, isBatteryOptimized ? 'neutral' : 'passed')];
}

function createSourceCheck({ id, isStale }, readAt) {
  const title = getSourceName(id);
  if (!readAt)
    return { title, detail: describeDetail('neverRead'), result: isStale ? 'failed' : 'neutral' };
  return {
    title,
    detail: describeDetail(isStale ? 'readFailed' : 'read', readAt),
    result: isStale ? 'failed' : 'passed',
  };
}

function createPermissionCheck(name, isGranted) {
  return createCheck(name, isGranted ? 'allowed' : 'notAllowed', isGranted ? 'passed' : 'failed');
}

function createOptionalCheck(name, isGranted) {
  if (isGranted === null) return createUnknownCheck(name);
  return createCheck(name, isGranted ? 'allowed' : 'notAllowed', isGranted ? 'passed' : 'neutral');
}

function createUnknownCheck(name) {
  return createCheck(name, 'unknown', 'failed');
}

function createCheck(name, detailKey, result, at) {
  return {
    title: i18n.t(`diagnostics.check.${name}`),
    detail: describeDetail(detailKey, at),
    result,
  };
}

function describeDetail(detailKey, at) {
  return i18n.t(`diagnostics.detail.${detailKey}`, at ? formatMoment(at) : {});
}

function formatMoment(at) {
  return { date: formatDate(getLocalDate(at), 'dayMonth'), time: formatTime(at) };
}
