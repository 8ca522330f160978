import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { evaluateBaseline } from '../../domain/baseline';
import { describeTargetCap } from '../../locales/describePayment';
import { describeRate, formatFormulaQuantity } from '../../locales/describeRate';
import { formatNumber } from '../../locales/format';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { InlineNote } from './InlineNote';

/** Lists the inputs of a source's formula, in the order in which each follows from the last. */
export function RateCard({ source }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { basis } = evaluateBaseline(source);
  const target = formatNumber(snapshot.dailyTarget, 1);
  const points = [
    { key: 'start', value: source.startValue, credits: 0 },
    { key: 'goal', value: source.goal, credits: source.goalCredits },
    { key: 'maximum', value: source.maxValue, credits: source.maxCredits },
  ];
  return (
    <>
      <SectionHeader title={t('source.rate.title')}>
        <Text variant="secondary" color="textMuted">
          {describeRate(source)}
        </Text>
      </SectionHeader>
      <ListCard>
        <Row
          accessible
          title={t('source.rate.baseline.title')}
          subtitle={t(`source.rate.baseline.${basis}`)}
          trailing={<RateFigures value={source.baseline} unit={source.unit} />}
        />
        {points.map(({ key, value, credits }) => (
          <Row
            key={key}
            accessible
            title={t(`source.rate.${key}.title`)}
            subtitle={t(`source.rate.${key}.hint`, { count: source.shareCount, target })}
            trailing={<RateFigures value={value} unit={source.unit} credits={credits} />}
          />
        ))}
      </ListCard>
      {snapshot.isTargetCapped && <InlineNote icon="time" text={describeTargetCap(snapshot)} />}
    </>
  );
}

function RateFigures({ value, unit, credits }) {
  const { t } = useTranslation();
  return (
    <View style={styles.figures}>
      <Text variant="secondaryLabel" isTabular>
        {formatFormulaQuantity(value, unit)}
      </Text>
      {credits !== undefined && (
        <Text variant="captionLabel" color="accentText" isTabular>
          {t('common.shortCredits', { amount: formatNumber(credits) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1, alignItems: 'flex-end', marginLeft: 'auto' },
});
