import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Footnote } from '../components/Footnote';
import { ScreenTimeBanner } from '../components/ScreenTimeBanner';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { DurationPicker } from '../components/unlock/DurationPicker';
import { ShortfallNotice } from '../components/unlock/ShortfallNotice';
import { useServiceContext } from '../context/ServiceContext';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useSelectionSummary } from '../context/useSelectionSummary';
import { chooseDefaultMinutes, quoteUnlock } from '../domain/unlock';
import { describeSelectionCounts, describeSelectionNames } from '../locales/describeSelection';
import { formatCredits, formatNumber } from '../locales/format';
import { purchaseUnlock } from '../services/unlockService';
import { splitRow } from '../styles/theme';
import { createId } from '../utils/createId';

export function UnlockSheet({ navigation }) {
  const { t } = useTranslation();
  const { blockSet, isScreenTimeOff } = useSnapshot();
  if (blockSet && !isScreenTimeOff) return <PurchaseSheet navigation={navigation} />;

  // A deep link can open the sheet when there is nothing to unlock.
  const openPicker = () => navigation.replace('AppPicker');
  return (
    <Sheet
      title={t('picker.emptyTitle')}
      footer={!isScreenTimeOff && <Button label={t('home.chooseApps')} onPress={openPicker} />}
    >
      {isScreenTimeOff && <ScreenTimeBanner />}
    </Sheet>
  );
}

function PurchaseSheet({ navigation }) {
  const { t } = useTranslation();
  const { SelectionIcons } = useServiceContext().screenTime;
  const liveSnapshot = useSnapshot();
  // After Confirm the sheet keeps its figures, instead of pricing a second purchase as it closes.
  const [confirmedSnapshot, setConfirmedSnapshot] = useState(null);
  const { perform, isPending, error } = useAction({ isErrorInline: true });
  const snapshot = confirmedSnapshot && !error ? confirmedSnapshot : liveSnapshot;
  const { balance, affordableMinutes, blockSet, profile, session } = snapshot;

  const [minutes, setMinutes] = useState(() => chooseDefaultMinutes(affordableMinutes));
  const [purchaseId, setPurchaseId] = useState(createId);
  const summary = useSelectionSummary(blockSet.selectionToken);
  const { cost, missingCredits, remainingBalance } = quoteUnlock({ ...profile, minutes, balance });

  async function purchase(context) {
    try {
      await purchaseUnlock(context, { minutes, purchaseId });
    } catch (purchaseError) {
      // A refunded purchase keeps its id in the ledger, so the next attempt needs a new one.
      setPurchaseId(createId());
      throw purchaseError;
    }
  }

  function confirm() {
    setConfirmedSnapshot(snapshot);
    perform(purchase, () => {
      notificationAsync(NotificationFeedbackType.Success);
      navigation.popTo('Main', { screen: 'Home' });
    });
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('unlock.confirm')}
        isDisabled={missingCredits > 0}
        isBusy={isPending}
        onPress={confirm}
      />
      <Footnote>{t('unlock.noRefund')}</Footnote>
    </>
  );

  return (
    <Sheet
      title={
        session
          ? t('home.addTime')
          : t('unlock.title', { items: describeSelectionCounts(blockSet) })
      }
      subtitle={summary && describeSelectionNames(summary)}
      trailing={<SelectionIcons token={blockSet.selectionToken} />}
      footer={footer}
    >
      <DurationPicker minutes={minutes} session={session} onChange={setMinutes} />
      <View accessible style={styles.amountRow}>
        <Text color="textMuted">{t('unlock.cost')}</Text>
        <Text variant="label" isTabular>
          {formatCredits(cost)}
        </Text>
      </View>
      {missingCredits > 0 ? (
        <ShortfallNotice missingCredits={missingCredits} />
      ) : (
        <View accessible style={[styles.amountRow, styles.balanceRow]}>
          <Text color="textMuted">{t('unlock.balanceAfter')}</Text>
          <Text color="textMuted" isTabular>
            {formatNumber(remainingBalance)}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  amountRow: {
    ...splitRow,
  },
  // As high as the notice that replaces it, so the slider stays under the finger.
  balanceRow: { minHeight: 56, marginTop: -8, alignItems: 'flex-start' },
});
