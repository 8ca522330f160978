import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { requestScreenTimeAccess } from '../services/system/permissionService';
import { Banner } from './Banner';

/** Says that screen-time access is off, and offers the first missing permission step. */
export function ScreenTimeBanner({ message }) {
  const { t } = useTranslation();
  const { steps } = useSnapshot().deviceStatus.screenTimeAccess;
  const { runAction } = useAction();
  const missingStep = steps.find((step) => !step.isGranted);
  return (
    <Banner
      title={t('earn.accessError.screenTimeOff.title')}
      message={message ?? t('lock.banner.screenTimeOff')}
      actions={[
        {
          label: t(`onboarding.screenTime.step.${missingStep.id}.shortAction`),
          onPress: () => runAction(requestScreenTimeAccess),
        },
        {
          label: t('common.openSettings'),
          onPress: () => runAction(({ screenTime }) => screenTime.openSettings()),
        },
      ]}
    />
  );
}
