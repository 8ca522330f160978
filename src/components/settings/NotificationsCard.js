import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { setNotificationsOn } from '../../services/profileService';
import { Banner, ErrorBanner } from '../Banner';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { Toggle } from '../Toggle';

const loadPermission = ({ notifier }) => notifier.hasPermission();
const openSettings = ({ notifier }) => notifier.openSettings();

/** A card of `children` rows that ends with the notifications toggle, and that toggle's errors. */
export function NotificationsCard({ children }) {
  const { t } = useTranslation();
  const { profile, deviceStatus } = useSnapshot();
  const { perform, error } = useAction({ isErrorInline: true });
  const linkAction = useAction();
  const { data: hasPermission } = useQuery(loadPermission, deviceStatus);
  const wasDenied = error?.code === 'NOTIFICATIONS_DENIED';

  return (
    <>
      <ListCard>
        {children}
        <Row
          icon="notifications"
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          trailing={
            <Toggle
              label={t('settings.notifications')}
              isOn={profile.notificationsOn}
              onChange={(isOn) => perform((context) => setNotificationsOn(context, isOn))}
            />
          }
        />
      </ListCard>
      {hasPermission === false && (wasDenied || profile.notificationsOn) && (
        <Banner
          role="alert"
          message={t('errors.NOTIFICATIONS_DENIED')}
          actions={[
            { label: t('common.openSettings'), onPress: () => linkAction.perform(openSettings) },
          ]}
        />
      )}
      {!wasDenied && <ErrorBanner error={error} />}
    </>
  );
}
