import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAccessRequest } from '../../context/useAccessRequest';
import { useAction } from '../../context/useAction';
import { findHealthStatusError, isHealthSource } from '../../domain/sources';
import { requestHealthAccessOrOpenSettings } from '../../services/system/permissionService';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { NotificationsCard } from './NotificationsCard';

const openScreenTimeSettings = ({ screenTime }) => screenTime.openSettings();
const openBatterySettings = ({ screenTime }) => screenTime.openSettings('battery');
const openHealthSettings = ({ healthSource }) => healthSource.openSettings();

export function PermissionsSection() {
  const { t } = useTranslation();
  const { sources, deviceStatus, isScreenTimeOff } = useSnapshot();
  const { runAction } = useAction();
  const { requestAccess, failureMessage } = useAccessRequest();
  const isBatteryOptimized = deviceStatus.enforcement?.isBatteryOptimized ?? null;
  const healthStatus = deviceStatus.healthAccess?.status;
  const healthSources = sources.filter(isHealthSource);
  const allowedCount = healthSources.filter((source) => !source.accessError).length;

  function describeHealthAccess() {
    if (!healthStatus) return t('settings.checking');
    if (healthStatus !== 'granted') {
      return t(`earn.accessError.${findHealthStatusError(healthStatus)}.title`);
    }
    if (allowedCount === healthSources.length) return t('settings.allowed');
    return t('settings.partlyAllowed', { allowedCount, total: healthSources.length });
  }

  return (
    <>
      <SectionHeader title={t('settings.permissions')} />
      <NotificationsCard>
        <Row
          icon="phone-portrait"
          title={t('settings.screenTime')}
          subtitle={
            failureMessage ??
            t(isScreenTimeOff ? 'earn.accessError.screenTimeOff.title' : 'settings.allowed')
          }
          subtitleColor={isScreenTimeOff ? 'warning' : 'textMuted'}
          onPress={() => (isScreenTimeOff ? requestAccess() : runAction(openScreenTimeSettings))}
        />
        {isBatteryOptimized !== null && (
          <Row
            icon="battery-half"
            title={t('lock.battery.title')}
            subtitle={t(isBatteryOptimized ? 'lock.battery.optimized' : 'lock.battery.exempt')}
            onPress={() => runAction(openBatterySettings)}
          />
        )}
        <Row
          icon="heart"
          title={t('settings.health')}
          subtitle={describeHealthAccess()}
          subtitleColor={allowedCount < healthSources.length ? 'warning' : 'textMuted'}
          onPress={() =>
            runAction(
              healthStatus === 'denied' ? requestHealthAccessOrOpenSettings : openHealthSettings,
            )
          }
        />
      </NotificationsCard>
    </>
  );
}
