import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Footnote } from '../components/Footnote';
import { LoadingView } from '../components/LoadingView';
import { Page } from '../components/Page';
import { FeatureCard } from '../components/paywall/FeatureCard';
import { LegalLinks } from '../components/paywall/LegalLinks';
import { PlanOption } from '../components/paywall/PlanOption';
import { RenewalNotice } from '../components/paywall/RenewalNotice';
import { SourcePotential } from '../components/paywall/SourcePotential';
import { useInterruptedAction } from '../components/paywall/useInterruptedAction';
import { useReconnection } from '../components/paywall/useReconnection';
import { TextButton } from '../components/TextButton';
import { showToast } from '../context/toasts';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useServiceQuery } from '../context/useServiceQuery';
import { formatPrice } from '../locales/format';
import { loadPlans, purchasePlan, restorePurchases } from '../services/billing/entitlementService';

export function PaywallPage({ navigation, route }) {
  const { t } = useTranslation();
  const plansQuery = useServiceQuery(['plans'], loadPlans, { gcTime: 0 });
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [lastRequest, setLastRequest] = useState(null);
  const plans = plansQuery.data ?? [];
  const plan = plans[selectedIndex];
  const { isPro } = useSnapshot();
  const isFocused = useIsFocused();
  const trackRequest = useInterruptedAction(isPro);
  const plansError = useReconnection(plansQuery.error, plansQuery.refetch);
  const requestError = useReconnection(error);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    showToast(t('paywall.active'));
    navigation.goBack();
  }, [isPro, isFocused, navigation, t]);

  function sendRequest(request, action) {
    setLastRequest(request);
    runAction((context) => trackRequest(action(context)));
  }

  function renderOutcome() {
    if (error?.code === 'PURCHASE_CANCELLED') {
      return <Banner role="alert" tone="info" message={t('paywall.cancelled')} />;
    }
    if (plansError) {
      const actions = [{ label: t('common.retry'), onPress: plansQuery.refetch }];
      return <ErrorBanner error={plansError} actions={actions} />;
    }
    if (error) return <ErrorBanner error={requestError} />;
    if (!lastRequest || isPending || isPro) return null;
    return <Banner role="alert" tone="info" message={t(`paywall.noEntitlement.${lastRequest}`)} />;
  }

  const toolbar = (
    <Toolbar isModal>
      <TextButton
        label={t(isPending && lastRequest === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
        disabled={isPending}
        onPress={() => sendRequest('restore', restorePurchases)}
        style={styles.restoreButton}
      />
    </Toolbar>
  );
  const footer = (
    <>
      {renderOutcome()}
      <Button
        label={
          plan
            ? t(`paywall.plan.${plan.period}.action`, {
                price: formatPrice(plan.price, plan.currencyCode),
              })
            : t('paywall.subscribe')
        }
        isDisabled={!plan}
        isBusy={isPending && lastRequest === 'purchase'}
        onPress={() => sendRequest('purchase', (context) => purchasePlan(context, plan.productId))}
      />
    </>
  );

  return (
    <Page toolbar={toolbar} footer={footer}>
      <RenewalNotice />
      {route.params.sourceId && <SourcePotential sourceId={route.params.sourceId} />}
      <FeatureCard reason={route.params.reason} />
      {!plansQuery.data && !plansError && <LoadingView />}
      {plans.length > 0 && (
        <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
          {plans.map((option, index) => (
            <PlanOption
              key={option.productId}
              plan={option}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
      <Footnote>{t('paywall.terms')}</Footnote>
      <LegalLinks />
    </Page>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 10 },
  restoreButton: { flexShrink: 1 },
});
