import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '../../../context/ProGateContext';
import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import { getSourceName } from '../../../locales/describeSource';
import { formatList } from '../../../locales/format';
import { acknowledgeLapse } from '../../../services/billing/entitlementService';
import { Banner } from '../../Banner';

export const BILLING_NOTICES = [
  {
    isDue: ({ hasLapsed, entitlement }) => hasLapsed && !entitlement.isLapseAcknowledged,
    Notice: LapseNotice,
  },
];

function LapseNotice() {
  const { t } = useTranslation();
  const { sources, rules } = useSnapshot();
  const { runAction } = useAction();
  const openPaywall = useOpenPaywall();

  const pausedNames = sources
    .filter((source) => source.proOnly && source.enabledBeforeLapse)
    .map((source) => getSourceName(source.id));
  const pausedRuleCount = rules.filter(({ pauseReason }) =>
    ['freeLimit', 'needsPro'].includes(pauseReason),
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
