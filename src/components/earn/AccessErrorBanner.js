import { useTranslation } from 'react-i18next';

import { useAction } from '../../context/useAction';
import { requestHealthAccessOrOpenSettings } from '../../services/system/permissionService';
import { refreshEarnings } from '../../services/earning/refreshService';
import { Banner } from '../Banner';
import { ScreenTimeBanner } from '../ScreenTimeBanner';
import { showEarnedToast } from '../../context/toasts';

/** Explains a source's `accessError`, and offers the way to fix it. */
export function AccessErrorBanner({ problem }) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  if (!problem) return null;
  const message = t(`earn.problem.${problem}.message`);
  if (problem === 'screenTimeOff') return <ScreenTimeBanner message={message} />;

  async function requestAccessAndRefresh(context) {
    await requestHealthAccessOrOpenSettings(context);
    return refreshEarnings(context);
  }

  const openSettings = () => runAction(({ healthSource }) => healthSource.openSettings());
  const actionsByProblem = {
    healthOff: [
      {
        label: t('onboarding.health.action'),
        onPress: () => runAction(requestAccessAndRefresh, showEarnedToast),
      },
      { label: t('common.openSettings'), onPress: openSettings },
    ],
    healthUpdateRequired: [{ label: t('earn.updateHealthConnect'), onPress: openSettings }],
  };
  return (
    <Banner
      title={t(`earn.problem.${problem}.title`)}
      message={message}
      actions={actionsByProblem[problem]}
    />
  );
}
