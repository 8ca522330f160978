import { sortApps } from '../../domain/appSelection';
import { MINUTE_MS } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { filterSelectedApps, parseSelection } from '../../domain/selectionToken';
import { i18n } from '../../locales/i18n';
import { createSelectionQueries } from '../appListSelection';
import { createPickerRequests } from '../pickerRequests';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createExpiringCache } from './expiringCache';
import { createUsageReader } from './usageReader';

const ACCESS_STEP_IDS = ['usageAccess', 'overlay'];

// A package change reloads the list at once. The age covers a changed dialer and purged icon files.
const APP_LIST_MAX_AGE_MS = 10 * MINUTE_MS;

// The service posts no notice whose title is empty.
const EMPTY_UNLOCK_NOTICES = { warningTitle: '', warningBody: '', endedTitle: '', endedBody: '' };

/** The `ScreenTime` of Android, plus `listApps()` for its picker. */
export function createAndroidScreenTime({ nativeModule, clock, appRegistry, logger }) {
  const appListCache = createExpiringCache({ clock, maxAgeMs: APP_LIST_MAX_AGE_MS });
  const usageReader = createUsageReader({ nativeModule, clock });

  async function listApps() {
    const sequenceNumber = await nativeModule.getPackageSequenceNumber();
    return appListCache.getOrLoad(sequenceNumber, async () =>
      sortApps(await nativeModule.listApps()),
    );
  }

  async function getAccessStatus() {
    const permissions = await nativeModule.getPermissions();
    const steps = ACCESS_STEP_IDS.map((id) => ({ id, isGranted: permissions[id] }));
    return { isGranted: steps.every((step) => step.isGranted), steps };
  }

  async function findMissingStepId() {
    const { steps } = await getAccessStatus();
    return steps.find((step) => !step.isGranted)?.id;
  }

  async function assertAccess() {
    const stepId = await findMissingStepId();
    if (stepId) throw new AppError('SCREEN_TIME_DENIED', `Permission ${stepId} is not granted`);
  }

  // Must precede a start of the service. Kotlin fills in the `{app}` and `{time}` placeholders.
  async function saveTexts(textsByKey) {
    const labels = i18n.t('android.nativeLabels', { returnObjects: true });
    await nativeModule.setTexts({ ...labels, ...textsByKey });
  }

  return {
    ...createSelectionQueries(listApps),
    ...createPickerRequests(),
    ...createBackgroundRefresh({ nativeModule, appRegistry, logger }),
    capabilities: {
      usageStepMinutes: 1,
      invalidatesTokensOnRevoke: false,
      postsUnlockNotices: true,
      reportsAppUsage: true,
    },
    listApps,
    getAccessStatus,
    isSelectionValid: async () => true,

    async requestAccess() {
      const stepId = await findMissingStepId();
      if (!stepId) return 'granted';
      await nativeModule.openSettings(stepId);
      return 'denied';
    },

    async openSettings(page) {
      await nativeModule.openSettings(page ?? (await findMissingStepId()) ?? 'usageAccess');
    },

    async shield(token) {
      await assertAccess();
      await saveTexts();
      const { packageNames, categories } = parseSelection(token);
      await nativeModule.shield(packageNames, categories);
    },

    async scheduleEnd(endAt, token) {
      await assertAccess();
      await saveTexts();
      const { packageNames, categories } = parseSelection(token);
      await nativeModule.scheduleEnd(endAt, packageNames, categories);
    },

    async unshield() {
      await assertAccess();
      await nativeModule.unshield();
    },

    consumeInterruption: () => nativeModule.consumeInterruption(),
    getEnforcementStatus: () => nativeModule.getEnforcementStatus(),
    updateShieldText: ({ message }) => saveTexts({ shieldMessage: message }),
    setUnlockNotices: (notices) => saveTexts(notices ?? EMPTY_UNLOCK_NOTICES),

    // Android records every app's use. The call marks a refresh, which must read new events.
    async trackUsage() {
      usageReader.clearCache();
    },

    async usage(token, date) {
      const { isGranted } = await getAccessStatus();
      return isGranted ? usageReader.readMinutes(parseSelection(token).packageNames, date) : null;
    },

    async listAppUsage(token, range) {
      const { isGranted } = await getAccessStatus();
      if (!isGranted) return null;
      const [installedApps, { firstEventMs, intervalsByPackage }] = await Promise.all([
        listApps(),
        usageReader.readRange(range),
      ]);
      const apps = filterSelectedApps(installedApps, token).map(({ packageName, label }) => ({
        packageName,
        label,
        intervals: intervalsByPackage.get(packageName) ?? [],
      }));
      return { firstEventMs, apps };
    },

    async getDailyAverages() {
      const { isGranted } = await getAccessStatus();
      return isGranted ? usageReader.readDailyAverages() : {};
    },

    // Android keeps the events themselves, so there are no readings to store.
    listStoredReadings: async () => [],
    removeStoredReadings: async () => {},

    async clearAll() {
      appListCache.clear();
      usageReader.clearCache();
      await nativeModule.clearAll();
    },
  };
}
