import { useTranslation } from 'react-i18next';

import { useAction } from '../../context/useAction';
import { repairHealthAccess } from '../../services/permissionService';
import { refreshEarnings } from '../../services/refreshService';
import { Banner } from '../Banner';
import { ScreenTimeBanner } from '../ScreenTimeBanner';
import { showEarnedToast } from '../toasts';

/** Explains a source's `accessProblem`, and offers the way to fix it. */
export function AccessProblemBanner({ problem }) {
  const { t } = useTranslation();
  const { perform } = useAction();
  if (!problem) return null;
  const message = t(`earn.problem.${problem}.message`);
  if (problem === 'screenTimeOff') return <ScreenTimeBanner message={message} />;

  async function allowAndRefresh(context) {
    await repairHealthAccess(context);
    return refreshEarnings(context);
  }

  const openSettings = () => perform(({ healthSource }) => healthSource.openSettings());
  const actionsByProblem = {
    healthOff: [
      {
        label: t('onboarding.health.action'),
        onPress: () => perform(allowAndRefresh, showEarnedToast),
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
