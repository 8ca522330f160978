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
import { useCloseAfterPurchase } from '../components/unlock/useCloseAfterPurchase';
import { usePickerViews } from '../context/PickerViewsContext';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { useSelectionSummary } from '../context/useSelectionSummary';
import { evaluateUnlockPolicy } from '../domain/unlockPolicy';
import { describeSelectionCounts, describeSelectionNames } from '../locales/describeSelection';
import { formatCredits, formatNumber } from '../locales/format';
import { purchaseUnlock } from '../services/unlock/unlockService';
import { splitRow } from '../styles/theme';
import { createId } from '../utils/createId';

export function UnlockSheet({ navigation }) {
  const { t } = useTranslation();
  const { blockSet, isScreenTimeOff } = useSnapshot();
  if (blockSet && !isScreenTimeOff) return <PurchaseSheet />;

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

function PurchaseSheet() {
  const { t } = useTranslation();
  const { SelectionIcons } = usePickerViews();
  const closeSheet = useCloseAfterPurchase();
  const liveSnapshot = useSnapshot();
  // After Confirm the sheet keeps its figures, instead of pricing a second purchase as it closes.
  const [confirmedSnapshot, setConfirmedSnapshot] = useState(null);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const snapshot = confirmedSnapshot && !error ? confirmedSnapshot : liveSnapshot;
  const { unlockInputs, unlockPolicy, blockSet, session } = snapshot;

  const [minutes, setMinutes] = useState(unlockPolicy.minutes);
  const [purchaseId, setPurchaseId] = useState(createId);
  const summary = useSelectionSummary(blockSet.selectionToken);
  const { cost, missingCredits, remainingBalance } = evaluateUnlockPolicy(unlockInputs, minutes);

  async function submitPurchase(context) {
    try {
      await purchaseUnlock(context, { minutes, purchaseId });
    } catch (purchaseError) {
      // A refunded purchase keeps its id in the ledger, so the next attempt needs a new one.
      setPurchaseId(createId());
      throw purchaseError;
    }
  }

  function confirmPurchase() {
    setConfirmedSnapshot(snapshot);
    runAction(submitPurchase, () => {
      notificationAsync(NotificationFeedbackType.Success);
      closeSheet();
    });
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('unlock.confirm')}
        isDisabled={missingCredits > 0}
        isBusy={isPending}
        onPress={confirmPurchase}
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
