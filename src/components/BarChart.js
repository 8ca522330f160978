import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart as KitBarChart } from 'react-native-chart-kit/v2';
import Svg, { Line } from 'react-native-svg';

import { listAxisTicks } from '../domain/chartAxis';
import { formatNumber } from '../locales/format';
import { fonts } from '../styles/theme';
import { useColors } from '../styles/useTheme';
import { ChartBar } from './ChartBar';
import { Text } from './Text';

// The library pads its plot by these amounts. Offsetting it by them aligns it with the grid.
const PLOT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };
const AXIS_LABEL_HEIGHT = 24;

/**
 * `points` are `{ label, values, color }`, with one value per entry of `seriesColors`; `null` is a
 * day without data, and `color` replaces the series' colour. With `isMirrored` the second series
 * points down from the first. With `isZeroGood` a 0 is drawn as a check mark. Bars other than
 * `highlightedIndex` are muted, and `goal` draws a dashed line. `height` is that of the plot, and
 * `summary` replaces the chart for a screen reader.
 */
export function BarChart({
  points,
  seriesColors,
  isMirrored,
  isZeroGood,
  goal,
  highlightedIndex,
  height,
  summary,
  onSelect,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const getSign = (seriesIndex) => (isMirrored && seriesIndex === 1 ? -1 : 1);
  const signedValues = points.flatMap(({ values }) =>
    values.map((value, seriesIndex) => getSign(seriesIndex) * value),
  );
  const ticks = listAxisTicks(Math.min(0, ...signedValues), Math.max(goal ?? 0, ...signedValues));
  const [maxTick, minTick] = [ticks[0], ticks.at(-1)];
  const getY = (value) => (height * (maxTick - value)) / (maxTick - minTick);
  const series = seriesColors.map((color, index) => ({ yKey: `series${index}`, color }));
  // A missing value is passed as 0, so that the library lays out its bar too.
  const data = points.map(({ values }, index) => ({
    index,
    ...Object.fromEntries(
      series.map(({ yKey }, seriesIndex) => [yKey, getSign(seriesIndex) * values[seriesIndex]]),
    ),
  }));

  function renderBar({ bar }) {
    const { values, color } = points[bar.dataIndex];
    return (
      <ChartBar
        bar={bar}
        value={values[bar.seriesIndex]}
        color={color ?? bar.color}
        pointsDown={getSign(bar.seriesIndex) < 0}
        isZeroGood={isZeroGood}
        isMuted={highlightedIndex !== null && bar.dataIndex !== highlightedIndex}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View
        aria-hidden
        testID="chart-plot"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.plot, { height }]}
      >
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[styles.gridLine, { top: getY(tick), backgroundColor: colors.border }]}
          />
        ))}
        {width > 0 && (
          <View style={styles.bars}>
            <KitBarChart
              data={data}
              xKey="index"
              series={series}
              mode={isMirrored ? 'stacked' : 'grouped'}
              width={PLOT_PADDING.left + width + PLOT_PADDING.right}
              height={PLOT_PADDING.top + height + PLOT_PADDING.bottom}
              yDomain={[minTick, maxTick]}
              barWidthRatio={0.84}
              barGapRatio={0.08}
              legend={false}
              showHorizontalGridLines={false}
              showYAxisLabels={false}
              labelStrategy="show"
              formatXLabel={(index) => points[index].label}
              formatYLabel={() => ''}
              renderBar={renderBar}
              theme={{
                background: 'transparent',
                plotBackground: 'transparent',
                mutedText: colors.textMuted,
                typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
              }}
            />
          </View>
        )}
        {goal !== undefined && (
          <Svg width={width} height={2} style={[styles.goalLine, { top: getY(goal) - 0.5 }]}>
            <Line x2={width} y1={1} y2={1} stroke={colors.textMuted} strokeDasharray="4 4" />
          </Svg>
        )}
        {points.map((point, index) => (
          <Pressable
            key={index}
            testID={`chart-column-${index}`}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
      <ValueAxis ticks={ticks} />
    </View>
  );
}

function ValueAxis({ ticks }) {
  return (
    <View aria-hidden testID="chart-axis" style={styles.axis}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.axisLabel}>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {formatNumber(Math.abs(tick))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8, paddingTop: 8, paddingBottom: AXIS_LABEL_HEIGHT },
  plot: { flex: 1, flexDirection: 'row' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  bars: {
    position: 'absolute',
    top: -PLOT_PADDING.top,
    left: -PLOT_PADDING.left,
    pointerEvents: 'none',
  },
  goalLine: { position: 'absolute', left: 0 },
  column: { flex: 1 },
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: -AXIS_LABEL_HEIGHT / 2,
  },
  axisLabel: { height: AXIS_LABEL_HEIGHT, justifyContent: 'center' },
});
