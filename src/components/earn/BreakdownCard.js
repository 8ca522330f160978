import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeBreakdown } from '../../locales/describeBreakdown';
import { describeReadTime } from '../../locales/describeSource';
import { formatTime } from '../../locales/format';
import { layout } from '../../styles/theme';
import { Card, ListCard } from '../Card';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { InlineNote } from './InlineNote';
import { RefreshButton } from './RefreshButton';

/** Lists today's amount of each recorder or app, and what was excluded with the reason. */
export function BreakdownCard({ source, isReading, onRefresh }) {
  const { t } = useTranslation();
  const { breakdown, countsFromMs } = useSnapshot().readingBySourceId[source.id];
  const rows = describeBreakdown(source, breakdown);
  const readNote = isReading ? t('earn.read.pending') : describeReadTime(source.fetchedAt);
  const readTime = isReading || source.fetchedAt === null ? null : formatTime(source.fetchedAt);
  return (
    <>
      <SectionHeader title={t('source.breakdown.title')}>
        <RefreshButton note={readNote} shortNote={readTime} onPress={onRefresh} />
      </SectionHeader>
      {rows.length > 0 ? (
        <ListCard>
          {rows.map((row) => (
            <BreakdownRow key={row.key} row={row} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text variant="secondary" color="textMuted">
            {t(source.kind === 'appTime' ? 'source.breakdown.noUse' : 'source.breakdown.noData')}
          </Text>
        </Card>
      )}
      {countsFromMs !== null && (
        <InlineNote
          icon="time"
          text={t('source.breakdown.countsFrom', { time: formatTime(countsFromMs) })}
        />
      )}
    </>
  );
}

function BreakdownRow({ row }) {
  const { title, note, amount, isCounted } = row;
  return (
    <View accessible style={styles.row}>
      <Icon
        name={isCounted ? 'checkmark-circle' : 'remove-circle-outline'}
        color={isCounted ? 'accentText' : 'textMuted'}
      />
      <View style={styles.texts}>
        <Text variant="secondaryLabel">{title}</Text>
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      </View>
      <Text variant="secondaryLabel" color={isCounted ? 'text' : 'textMuted'} isTabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 13,
  },
  texts: { flex: 1 },
});
