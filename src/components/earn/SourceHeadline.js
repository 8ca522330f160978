import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import {
  describeSourceWarning,
  describeSourceStatus,
  formatAmount,
  getSourceName,
} from '../../locales/describeSource';
import { formatSignedNumber, formatValue } from '../../locales/format';
import { splitRow } from '../../styles/theme';
import { Figure } from '../Figure';
import { Pill } from '../Pill';
import { Text } from '../Text';

export function SourceHeadline({ source }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const { id, value, goal, unit, enabled, needsPro, paidCredits } = source;
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          {getSourceName(id)}
        </Text>
        {needsPro && <Pill icon="lock-closed" label={t('common.pro')} />}
        {!needsPro && paidCredits > 0 && (
          <Pill label={t('common.shortCredits', { amount: formatSignedNumber(paidCredits) })} />
        )}
      </View>
      <Figure
        value={formatValue(value ?? 0, unit)}
        caption={t('source.ofGoalToday', { goal: formatAmount(goal, unit) })}
      />
      {enabled && !describeSourceWarning(source, snapshot) && (
        <Text variant="secondaryLabel" color="accentText">
          {describeSourceStatus(source, snapshot)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { ...splitRow, paddingTop: 4 },
  title: { flexShrink: 1 },
});
