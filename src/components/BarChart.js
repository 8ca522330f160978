import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart as KitBarChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';

import { fonts } from '../styles/theme';
import { useColors } from '../styles/useTheme';

// The library pads its plot by these amounts; the margins cancel them to align it with the card.
const PLOT_PADDING = { left: 10, right: 14 };
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 16;
const MUTED_OPACITY = 0.45;

/**
 * `points` are `{ label, values }`, with one value per entry of `seriesColors`; `null` is a day
 * without data. Bars other than `highlightedIndex` are muted, and `goal` draws a dashed line.
 * `summary` replaces the chart for a screen reader.
 */
export function BarChart({
  points,
  seriesColors,
  goal,
  highlightedIndex,
  height,
  summary,
  onSelect,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(goal ?? 1, ...points.flatMap((point) => point.values));
  // Every bar gets a positive value, so that the library lays out the empty ones too.
  const minValue = maxValue / height;
  const series = seriesColors.map((color, index) => ({ yKey: `series${index}`, color }));
  const data = points.map(({ values }, index) => ({
    index,
    ...Object.fromEntries(
      series.map(({ yKey }, seriesIndex) => [yKey, Math.max(values[seriesIndex], minValue)]),
    ),
  }));

  function renderBar({ bar }) {
    const isEmpty = !(points[bar.dataIndex].values[bar.seriesIndex] > 0);
    const isMissing = points[bar.dataIndex].values[bar.seriesIndex] === null;
    const isMuted = highlightedIndex !== null && bar.dataIndex !== highlightedIndex;
    const barHeight = isEmpty ? MIN_BAR_HEIGHT : Math.max(bar.height, MIN_BAR_HEIGHT);
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    const isLastBar = bar.dataIndex === points.length - 1 && bar.seriesIndex === series.length - 1;
    const goalY = bar.baselineY - (bar.height / bar.value) * goal;
    return (
      <G>
        <Rect
          x={bar.x + (bar.width - barWidth) / 2}
          y={bar.baselineY - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(barWidth, barHeight) / 2}
          fill={isMissing ? colors.border : bar.color}
          opacity={(isMuted || isEmpty) && !isMissing ? MUTED_OPACITY : 1}
        />
        {goal !== undefined && isLastBar && (
          <Line
            x1={PLOT_PADDING.left}
            x2={PLOT_PADDING.left + width}
            y1={goalY}
            y2={goalY}
            stroke={colors.textMuted}
            strokeDasharray="4 4"
          />
        )}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.plot}>
          <KitBarChart
            data={data}
            xKey="index"
            series={series}
            width={width + PLOT_PADDING.left + PLOT_PADDING.right}
            height={height + 20}
            yDomain={[0, maxValue]}
            barWidthRatio={0.8}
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
      {onSelect && (
        <View aria-hidden style={styles.columns}>
          {data.map(({ index }) => (
            <Pressable
              key={index}
              testID={`chart-column-${index}`}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              style={styles.column}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: -12, left: -PLOT_PADDING.left, pointerEvents: 'none' },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
