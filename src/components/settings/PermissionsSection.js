import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { findHealthStatusProblem, isHealthSource } from '../../domain/sources';
import { repairHealthAccess, requestScreenTimeAccess } from '../../services/permissionService';
import { setNotificationsOn } from '../../services/profileService';
import { Banner, ErrorBanner } from '../Banner';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Toggle } from '../Toggle';

const loadNotificationPermission = ({ notifier }) => notifier.hasPermission();
const openScreenTimeSettings = ({ screenTime }) => screenTime.openSettings();
const openHealthSettings = ({ healthSource }) => healthSource.openSettings();
const openNotificationSettings = ({ notifier }) => notifier.openSettings();

export function PermissionsSection() {
  const { t } = useTranslation();
  const { profile, sources, deviceStatus, isScreenTimeOff } = useSnapshot();
  const { perform } = useAction();
  const notificationAction = useAction({ isErrorInline: true });
  const { data: canNotify } = useQuery(loadNotificationPermission, deviceStatus);
  const healthStatus = deviceStatus.healthAccess?.status;
  const healthSources = sources.filter(isHealthSource);
  const allowedCount = healthSources.filter((source) => !source.accessProblem).length;
  const wasDenied = notificationAction.error?.code === 'NOTIFICATIONS_DENIED';

  function describeHealthAccess() {
    if (!healthStatus) return t('settings.checking');
    if (healthStatus !== 'granted') {
      return t(`earn.problem.${findHealthStatusProblem(healthStatus)}.title`);
    }
    if (allowedCount === healthSources.length) return t('settings.allowed');
    return t('settings.partlyAllowed', { allowedCount, total: healthSources.length });
  }

  return (
    <>
      <SectionHeader title={t('settings.permissions')} />
      <ListCard>
        <Row
          icon="hourglass"
          title={t('settings.screenTime')}
          subtitle={t(isScreenTimeOff ? 'earn.problem.screenTimeOff.title' : 'settings.allowed')}
          subtitleColor={isScreenTimeOff ? 'warning' : 'textMuted'}
          onPress={() =>
            perform(isScreenTimeOff ? requestScreenTimeAccess : openScreenTimeSettings)
          }
        />
        <Row
          icon="heart"
          title={t('settings.health')}
          subtitle={describeHealthAccess()}
          subtitleColor={allowedCount < healthSources.length ? 'warning' : 'textMuted'}
          onPress={() =>
            perform(healthStatus === 'denied' ? repairHealthAccess : openHealthSettings)
          }
        />
        <Row
          icon="notifications"
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          trailing={
            <Toggle
              label={t('settings.notifications')}
              isOn={profile.notificationsOn}
              onChange={(isOn) =>
                notificationAction.perform((context) => setNotificationsOn(context, isOn))
              }
            />
          }
        />
      </ListCard>
      {canNotify === false && (wasDenied || profile.notificationsOn) && (
        <Banner
          role="alert"
          message={t('errors.NOTIFICATIONS_DENIED')}
          actions={[
            { label: t('common.openSettings'), onPress: () => perform(openNotificationSettings) },
          ]}
        />
      )}
      {!wasDenied && <ErrorBanner error={notificationAction.error} />}
    </>
  );
}
