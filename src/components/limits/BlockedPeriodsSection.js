import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { isNightPeriod, MAX_PERIOD_COUNT, PERIOD_PRESETS } from '../../domain/blockedPeriods';
import { WORKING_WEEKDAYS } from '../../domain/rules';
import { describePeriod } from '../../locales/describeLimits';
import { layout } from '../../styles/theme';
import { ListCard } from '../Card';
import { Footnote } from '../Footnote';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { WeekChart } from './WeekChart';

export function BlockedPeriodsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockedPeriods } = useSnapshot();
  const isEmpty = blockedPeriods.length === 0;
  const isFull = blockedPeriods.length >= MAX_PERIOD_COUNT;
  const openForm = (params) => navigation.navigate('BlockedPeriodForm', params);

  return (
    <>
      <SectionHeader title={t('limits.periods.title')}>
        {!isFull && (
          <TextButton
            label={t('limits.periods.add')}
            aria-label={t('limits.periods.addLabel')}
            onPress={() => openForm({})}
            style={styles.addButton}
          />
        )}
      </SectionHeader>
      <ListCard>
        <View style={styles.overview}>
          {isEmpty ? (
            <Text variant="secondary" color="textMuted">
              {t('limits.periods.empty')}
            </Text>
          ) : (
            <WeekChart periods={blockedPeriods} />
          )}
        </View>
        {blockedPeriods.map((period) => (
          <Row
            key={period.id}
            icon={selectPeriodIcon(period)}
            title={period.name}
            subtitle={describePeriod(period)}
            onPress={() => openForm({ periodId: period.id })}
          />
        ))}
        {isEmpty &&
          Object.entries(PERIOD_PRESETS).map(([presetKey, preset]) => (
            <Row
              key={presetKey}
              icon={selectPeriodIcon(preset)}
              tone="neutral"
              title={t(`limits.periods.presets.${presetKey}`)}
              subtitle={describePeriod(preset)}
              trailing={<Icon name="add-circle" size={24} color="accentText" />}
              hasChevron={false}
              onPress={() => openForm({ presetKey })}
            />
          ))}
      </ListCard>
      {isFull && <Footnote>{t('limits.periods.full')}</Footnote>}
    </>
  );
}

function selectPeriodIcon(period) {
  if (isNightPeriod(period)) return 'moon';
  return period.weekdays.every((weekday) => WORKING_WEEKDAYS.includes(weekday))
    ? 'briefcase'
    : 'cafe';
}

const styles = StyleSheet.create({
  addButton: { alignItems: 'flex-end' },
  overview: { padding: layout.cardPadding, paddingBottom: 12 },
});
