import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { clamp } from '../../domain/rounding';
import { describePeriod, listAxisLabels } from './describePeriod';

export const MONTHS_PER_PAGE = 12;

/**
 * Holds the period that the charts of Stats have selected, and the `page` of periods around it.
 * `getChartProps(chartId)` and `getStepperProps(chartId)` connect one chart to the selection. Only
 * the chart that changed the selection announces it.
 */
export function usePeriodSelection({ periods, unit }) {
  const { today } = useSnapshot();
  const [choice, setChoice] = useState(null);
  const lastIndex = periods.length - 1;
  const index = clamp(choice?.index ?? lastIndex, 0, lastIndex);

  // Pages count back from the latest period.
  const pageSize = unit === 'month' ? MONTHS_PER_PAGE : periods.length;
  const pageEnd = periods.length - Math.floor((lastIndex - index) / pageSize) * pageSize;
  const pageStart = Math.max(0, pageEnd - pageSize);
  const page = periods.slice(pageStart, pageEnd);

  return {
    unit,
    page,
    labels: listAxisLabels(page, unit),
    period: periods[index],
    hasPages: periods.length > pageSize,
    getChartProps: (chartId) => ({
      highlightedIndex: choice && index - pageStart,
      onSelect: (pageIndex) => setChoice({ chartId, index: pageStart + pageIndex }),
    }),
    getStepperProps: (chartId) => ({
      title: describePeriod(periods[index], unit, today),
      unit,
      index,
      lastIndex,
      isAnnounced: choice?.chartId === chartId,
      onChange: (newIndex) => setChoice({ chartId, index: newIndex }),
    }),
  };
}
