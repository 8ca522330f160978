import { useTranslation } from 'react-i18next';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { getLocalDate } from '../../domain/dates';
import { formatDate } from '../../locales/format';
import { restorePurchases } from '../../services/billing/entitlementService';
import { ErrorBanner } from '../Banner';
import { ListCard } from '../Card';
import { useReconnection } from '../paywall/useReconnection';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { showToast } from '../../context/toasts';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { isPro, isRenewalPending, hasLapsed, entitlement } = useSnapshot();
  const openPaywall = useOpenPaywall();
  const linkAction = useAction();
  const restoreAction = useAction({ isErrorInline: true });
  const restoreError = useReconnection(restoreAction.error);

  function describeSubscription() {
    if (entitlement.isLapseUnconfirmed) return t('paywall.banner.unconfirmedTitle');
    if (isRenewalPending) return t('settings.checking');
    if (!isPro) return t(hasLapsed ? 'paywall.banner.lapsedTitle' : 'settings.freePlan');
    if (entitlement.expiresAt === null) return t('paywall.active');
    const date = formatDate(getLocalDate(entitlement.expiresAt), 'dayMonthYear');
    return t('settings.proUntil', { date });
  }

  function showRestoreResult(isRestored) {
    if (isRestored) showToast(t('paywall.active'));
    else showToast(t('paywall.noEntitlement.restore'), { icon: 'information-circle' });
  }

  return (
    <>
      <SectionHeader title={t('settings.subscription')} />
      <ListCard>
        {!isPro && (
          <Row
            icon="sparkles"
            title={t('settings.getPro')}
            subtitle={t('paywall.reason.general')}
            onPress={() => openPaywall('general')}
          />
        )}
        <Row
          icon="card"
          title={t('settings.manageSubscription')}
          subtitle={describeSubscription()}
          onPress={() => linkAction.runAction(({ links }) => links.openSubscriptionSettings())}
        />
        <Row
          icon="refresh"
          title={t(restoreAction.isPending ? 'paywall.restoring' : 'paywall.restore')}
          hasChevron={false}
          onPress={() => restoreAction.runAction(restorePurchases, showRestoreResult)}
        />
      </ListCard>
      <ErrorBanner error={restoreError} />
    </>
  );
}
