import { countMinutes, createUsageBreakdown, measureApps } from '../../src/domain/appUsage';
import { MINUTE_MS } from '../../src/domain/dates';

const RANGE = { startMs: 0, endMs: 60 * MINUTE_MS };

function createApp(label, startMinute, endMinute) {
  const intervals = [{ startMs: startMinute * MINUTE_MS, endMs: endMinute * MINUTE_MS }];
  return { packageName: label.toLowerCase(), label, intervals };
}

test('two apps in split screen count once', () => {
  const rows = measureApps([createApp('Books', 0, 20), createApp('Longform', 10, 25)], RANGE);
  expect(countMinutes(rows)).toBe(25);
});

test('shared time belongs to the same app in any order', () => {
  const apps = [createApp('Books', 0, 20), createApp('Longform', 10, 25)];
  expect(measureApps([...apps].reverse(), RANGE)).toEqual(measureApps(apps, RANGE));
});

test('time outside the range does not count', () => {
  expect(countMinutes(measureApps([createApp('Books', 50, 90)], RANGE))).toBe(10);
});

test('the counted rows of a breakdown add up to the whole minutes', () => {
  const rows = measureApps([createApp('Books', 0, 2.75), createApp('Longform', 10, 11.5)], RANGE);
  expect(createUsageBreakdown(rows).map((row) => row.value)).toEqual([2, 2]);
});
