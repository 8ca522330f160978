import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNightPeriod, listPeriodParts, MINUTES_PER_DAY } from '../../domain/blockedPeriods';
import { describePeriod } from '../../locales/describeLimits';
import {
  formatHour,
  formatList,
  formatWeekday,
  listWeekdaysInLocaleOrder,
} from '../../locales/format';
import { createThemedStyles } from '../../styles/useTheme';
import { Text } from '../Text';

const AXIS_HOURS = [6, 12, 18];
const MIN_DAY_LABELS_WIDTH = 34;
const MAX_LABEL_FONT_SCALE = 1.3;

const toPercent = (minutes) => `${(100 * minutes) / MINUTES_PER_DAY}%`;

/** Draws `periods` on one 24-hour track per weekday. */
export function WeekChart({ periods }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [dayLabelsWidth, setDayLabelsWidth] = useState(MIN_DAY_LABELS_WIDTH);
  const weekdays = listWeekdaysInLocaleOrder();
  const summary =
    periods.length > 0
      ? t('limits.periods.chart', { periods: formatList(periods.map(describePeriod)) })
      : t('limits.periods.emptyChart');

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.grid}>
        <View
          style={styles.dayLabels}
          onLayout={({ nativeEvent }) => setDayLabelsWidth(nativeEvent.layout.width)}
        >
          {weekdays.map((weekday) => (
            <ChartLabel key={weekday}>{formatWeekday(weekday, 'shortWeekday')}</ChartLabel>
          ))}
        </View>
        <View style={styles.tracks}>
          {weekdays.map((weekday) => (
            <View key={weekday} style={styles.track}>
              {periods.map((period) => (
                <PeriodBars key={period.id} period={period} weekday={weekday} />
              ))}
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.axis, { marginLeft: dayLabelsWidth }]}>
        {AXIS_HOURS.map((hour) => (
          <ChartLabel key={hour} isCentered style={styles.axisLabel}>
            {formatHour(hour)}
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
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row' },
  label: { fontSize: 11, lineHeight: 15 },
  dayLabels: { minWidth: MIN_DAY_LABELS_WIDTH, paddingRight: 6 },
  tracks: { flex: 1, justifyContent: 'space-around' },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.border },
  bar: { position: 'absolute', height: 8, borderRadius: 4, backgroundColor: colors.accentFill },
  nightBar: { backgroundColor: colors.chartSpent },
  // Three labels, each a quarter of the track wide, are then centred on their hours.
  axis: { flexDirection: 'row', justifyContent: 'center', marginTop: 4 },
  axisLabel: { width: '25%' },
}));
