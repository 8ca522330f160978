import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { canEarnMore } from '../../domain/earningDay';
import { BREATHWORK_SOURCE_ID } from '../../domain/sources';
import { formatDuration, formatSignedNumber } from '../../locales/format';
import { setSourceEnabled } from '../../services/earning/sourceService';
import { brandColors, layout } from '../../styles/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Text } from '../Text';
import { showEarnedToast } from '../../context/toasts';
import { Touchable } from '../Touchable';
import { BreathOrb } from './BreathOrb';
import { BreathworkLayout } from './BreathworkLayout';

export function BreathworkSetup({ initialLengthMin, onStart }) {
  const { t } = useTranslation();
  const { breathworkOptions } = useSnapshot();
  const [selectedLengthMin, setSelectedLengthMin] = useState(initialLengthMin);
  const selectedOption = breathworkOptions.find(({ lengthMin }) => lengthMin === selectedLengthMin);
  const hasReward = breathworkOptions.some(({ credits }) => credits > 0);

  return (
    <BreathworkLayout
      orb={<BreathOrb />}
      title={t('sources.breathwork.name')}
      message={t(hasReward ? 'breathwork.intro' : 'breathwork.introWithoutReward')}
    >
      <RewardNotice option={selectedOption} hasReward={hasReward} />
      <ChipGroup label={t('breathwork.length')}>
        {breathworkOptions.map((option) => (
          <LengthOption
            key={option.lengthMin}
            option={option}
            showsCredits={hasReward}
            isSelected={option === selectedOption}
            onPress={() => setSelectedLengthMin(option.lengthMin)}
          />
        ))}
      </ChipGroup>
      <Button
        variant="mint"
        label={t('breathwork.start')}
        onPress={() => onStart(selectedLengthMin)}
      />
    </BreathworkLayout>
  );
}

/** Explains why `option` pays nothing, or pays on another date. */
function RewardNotice({ option, hasReward }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { runAction } = useAction();
  const source = snapshot.sources.find(({ id }) => id === BREATHWORK_SOURCE_ID);
  const enableBreathwork = () =>
    runAction((context) => setSourceEnabled(context, source.id, true), showEarnedToast);

  if (!source.enabled) {
    return (
      <Banner
        tone="info"
        message={t('breathwork.sourceOff', { count: source.shareCount })}
        actions={[{ label: t('source.turnOn'), onPress: enableBreathwork }]}
      />
    );
  }
  if (option.endDate !== snapshot.today) {
    return <Banner tone="info" icon="moon" message={t('breathwork.endsTomorrow')} />;
  }
  if (hasReward) return null;
  const quantity = formatDuration(source.valueToNextCredit);
  const key = canEarnMore(source, snapshot) ? 'breathwork.laterReward' : 'breathwork.maximum';
  return <Banner tone="info" message={t(key, { quantity })} />;
}

function LengthOption({ option, showsCredits, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? brandColors.navy : brandColors.onGradient;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="subheading" color={color} isCentered>
        {formatDuration(option.lengthMin)}
      </Text>
      {showsCredits && (
        <Text variant="secondary" color={color} isCentered>
          {t('common.shortCredits', { amount: formatSignedNumber(option.credits) })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    paddingVertical: 14,
    borderRadius: layout.cardRadius,
    backgroundColor: brandColors.shade,
  },
  selectedOption: { backgroundColor: brandColors.onGradient },
});
