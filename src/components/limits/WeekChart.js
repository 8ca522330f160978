import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNightPeriod, listPeriodParts, MINUTES_PER_DAY } from '../../domain/blockedPeriods';
import { describePeriod } from '../../locales/describeLimits';
import {
  formatList,
  formatMinuteOfDay,
  formatWeekday,
  listWeekdaysInLocaleOrder,
} from '../../locales/format';
import { createThemedStyles } from '../../styles/useTheme';
import { Text } from '../Text';

const AXIS_HOURS = [6, 12, 18];
const DAY_LABEL_WIDTH = 34;
const AXIS_LABEL_WIDTH = 64;

const toPercent = (minutes) => `${(100 * minutes) / MINUTES_PER_DAY}%`;

/** Draws `periods` on one 24-hour track per weekday. The labels keep their size at large text. */
export function WeekChart({ periods }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary =
    periods.length > 0
      ? t('limits.periods.chart', { periods: formatList(periods.map(describePeriod)) })
      : t('limits.periods.emptyChart');

  return (
    <View accessible role="img" aria-label={summary}>
      {listWeekdaysInLocaleOrder().map((weekday) => (
        <View key={weekday} style={styles.row}>
          <ChartLabel style={styles.dayLabel}>{formatWeekday(weekday, 'shortWeekday')}</ChartLabel>
          <View style={styles.track}>
            {periods.map((period) => (
              <PeriodBars key={period.id} period={period} weekday={weekday} />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <ChartLabel
            key={hour}
            isCentered
            style={[styles.axisLabel, { left: toPercent(hour * 60) }]}
          >
            {formatMinuteOfDay(hour * 60)}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
}

function PeriodBars({ period, weekday }) {
  const styles = useStyles();
  return listPeriodParts(period, weekday).map(({ startMinute, endMinute }) => (
    <View
      key={startMinute}
      style={[
        styles.bar,
        isNightPeriod(period) && styles.nightBar,
        { left: toPercent(startMinute), width: toPercent(endMinute - startMinute) },
      ]}
    />
  ));
}

function ChartLabel({ style, ...props }) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={1}
      style={[styles.label, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { fontSize: 11, lineHeight: 15 },
  dayLabel: { width: DAY_LABEL_WIDTH },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border },
  bar: { position: 'absolute', height: 8, borderRadius: 4, backgroundColor: colors.accentFill },
  nightBar: { backgroundColor: colors.chartSpent },
  axis: { height: 15, marginTop: 4, marginLeft: DAY_LABEL_WIDTH },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginLeft: -AXIS_LABEL_WIDTH / 2 },
}));
