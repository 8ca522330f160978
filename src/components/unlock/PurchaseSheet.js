import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePickerViews } from '../../context/PickerViewsContext';
import { useSelectionSummary } from '../../context/useSelectionSummary';
import { evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { describeSelectionCounts, describeSelectionNames } from '../../locales/describeSelection';
import { describeMaximum } from '../../locales/describeUnlockPolicy';
import { layout } from '../../styles/theme';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { Sheet } from '../Sheet';
import { DurationPicker } from './DurationPicker';
import { PurchaseSummary } from './PurchaseSummary';
import { ShortfallNotice } from './ShortfallNotice';

/** `purchase` is the result of `usePurchase`. */
export function PurchaseSheet({ purchase: { snapshot, confirmPurchase, isPending, error } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { SelectionIcons } = usePickerViews();
  const { unlockInputs, unlockPolicy, blockSet, lockState, session } = snapshot;
  const summary = useSelectionSummary(blockSet.selectionToken);
  const [chosenMinutes, setChosenMinutes] = useState(unlockPolicy.minutes);
  // The maximum falls while the sheet is open and a blocked period approaches.
  const minutes = Math.min(chosenMinutes, unlockPolicy.maxMinutes);
  const quote = evaluateUnlockPolicy(unlockInputs, minutes);
  const maximumNote = describeMaximum(quote);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <View style={styles.notes}>
        {quote.missingCredits > 0 ? (
          <ShortfallNotice missingCredits={quote.missingCredits} />
        ) : (
          <>
            {maximumNote && <Footnote>{maximumNote}</Footnote>}
            <Footnote>{t('unlock.noRefund')}</Footnote>
          </>
        )}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          label={t('limits.notNow')}
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        <Button
          label={t('unlock.confirm')}
          isDisabled={quote.refusal !== null}
          isBusy={isPending}
          onPress={() => confirmPurchase({ minutes })}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={
        session
          ? t('home.addTime')
          : t('unlock.title', { items: describeSelectionCounts(lockState.counts) })
      }
      subtitle={summary && describeSelectionNames(summary)}
      trailing={<SelectionIcons token={blockSet.selectionToken} />}
      footer={footer}
    >
      <DurationPicker
        minutes={minutes}
        maxMinutes={quote.maxMinutes}
        session={session}
        onChange={setChosenMinutes}
      />
      <PurchaseSummary snapshot={snapshot} quote={quote} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The notes are as high as the notice that replaces them, so the slider stays under the finger.
  notes: { minHeight: layout.touchTarget, justifyContent: 'center', marginVertical: -4 },
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 6 },
});
