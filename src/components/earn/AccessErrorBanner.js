import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showEarnedToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { requestHealthAccessOrOpenSettings } from '../../services/system/permissionService';
import { Banner } from '../Banner';
import { ScreenTimeBanner } from '../ScreenTimeBanner';

/** Explains a source's `accessError`, and offers the fix. */
export function AccessErrorBanner({ accessError }) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const [hasRequestedAccess, setHasRequestedAccess] = useState(false);
  const message = t(`earn.accessError.${accessError}.message`);
  if (accessError === 'screenTimeOff') return <ScreenTimeBanner message={message} />;

  function handleRequested(credits) {
    showEarnedToast(credits);
    setHasRequestedAccess(true);
  }

  const openSettings = () => runAction(({ healthSource }) => healthSource.openSettings());
  const actionsByError = {
    healthOff: [
      {
        label: t('onboarding.health.action'),
        onPress: () => runAction(requestHealthAccessOrOpenSettings, handleRequested),
      },
      { label: t('common.openSettings'), onPress: openSettings },
    ],
    healthUpdateRequired: [{ label: t('earn.updateHealthConnect'), onPress: openSettings }],
  };
  const isRefused = hasRequestedAccess && accessError === 'healthOff';
  return (
    <Banner
      role={isRefused ? 'alert' : undefined}
      title={t(`earn.accessError.${accessError}.title`)}
      message={isRefused ? t('earn.accessError.healthOff.refused') : message}
      actions={actionsByError[accessError]}
    />
  );
}
