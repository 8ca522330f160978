import { useTranslation } from 'react-i18next';

import { useAccessRequest } from '../context/useAccessRequest';
import { useAction } from '../context/useAction';
import { Banner } from './Banner';

/** Says that screen-time access is off, and offers the first missing permission step. */
export function ScreenTimeBanner({ message }) {
  const { t } = useTranslation();
  const { missingStep, requestAccess, failureMessage } = useAccessRequest();
  const { runAction } = useAction();
  return (
    <Banner
      role={failureMessage ? 'alert' : undefined}
      title={t('earn.accessError.screenTimeOff.title')}
      message={failureMessage ?? message ?? t('lock.banner.screenTimeOff')}
      actions={[
        {
          label: t(`onboarding.screenTime.step.${missingStep.id}.shortAction`),
          onPress: () => requestAccess(),
        },
        {
          label: t('common.openSettings'),
          onPress: () => runAction(({ screenTime }) => screenTime.openSettings()),
        },
      ]}
    />
  );
}
