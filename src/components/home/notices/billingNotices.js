import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '../../../context/ProGateContext';
import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import { PRO_PAUSE_REASONS } from '../../../domain/rules';
import { getSourceName } from '../../../locales/describeSource';
import { formatList } from '../../../locales/format';
import { acknowledgeLapse, restorePurchases } from '../../../services/billing/entitlementService';
import { Banner } from '../../Banner';

export const BILLING_NOTICES = [
  {
    isDue: (snapshot) => isLapseUnseen(snapshot) && snapshot.entitlement.isLapseUnconfirmed,
    Notice: UnconfirmedRenewalNotice,
  },
  {
    isDue: isLapseUnseen,
    Notice: LapseNotice,
  },
];

function isLapseUnseen({ hasLapsed, entitlement }) {
  return hasLapsed && !entitlement.isLapseAcknowledged;
}

function UnconfirmedRenewalNotice() {
  const { t } = useTranslation();
  const { runAction } = useAction();
  return (
    <Banner
      icon="cloud-offline"
      title={t('paywall.banner.unconfirmedTitle')}
      message={t('paywall.banner.unconfirmedMessage')}
      actions={[
        { label: t('common.retry'), onPress: () => runAction(restorePurchases) },
        { label: t('common.dismiss'), onPress: () => runAction(acknowledgeLapse) },
      ]}
    />
  );
}

function LapseNotice() {
  const { t } = useTranslation();
  const { sources, rules } = useSnapshot();
  const { runAction } = useAction();
  const openPaywall = useOpenPaywall();

  const pausedNames = sources
    .filter((source) => source.proOnly && source.enabledBeforeLapse)
    .map((source) => getSourceName(source.id));
  const pausedRuleCount = rules.filter(({ pauseReason }) =>
    PRO_PAUSE_REASONS.includes(pauseReason),
  ).length;
  if (pausedRuleCount > 0) pausedNames.push(t('rules.count', { count: pausedRuleCount }));

  return (
    <Banner
      title={t('paywall.banner.lapsedTitle')}
      message={
        pausedNames.length > 0
          ? t('paywall.banner.lapsedPaused', { items: formatList(pausedNames) })
          : t('paywall.banner.lapsedMessage')
      }
      actions={[
        { label: t('paywall.banner.renew'), onPress: () => openPaywall('general') },
        { label: t('common.dismiss'), onPress: () => runAction(acknowledgeLapse) },
      ]}
    />
  );
}
