import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/dates';
import {
  runBreathwork,
  confirmUnlock,
  openBreathwork,
  openSource,
  skipIntroPanels,
  pressSubscribe,
  toggleApps,
} from '../support/ui/flows';
import { pullToRefresh, pressControl, typeText } from '../support/ui/gestures';
import { getButton, getHeading, readBalance, readGroup, readTimer } from '../support/ui/queries';
import { killApp, launchApp, renderApp, restartApp } from '../support/ui/renderApp';
import {
  addRule,
  startUnlock,
  openOnConsecutiveDays,
  denyHealthAccess,
  enableSteps,
  finishBreathwork,
  recordSteps,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { advanceClock, cycleAppState } from '../support/ui/systemEvents';
import { addSteps } from '../support/userActions';

const STEP_BASELINE_SEEDS = [-1, -2, -3].map((dayOffset) => recordSteps(6000, dayOffset));

function listShieldedApps({ state, adapters }) {
  return state.screenTime.installedApps
    .map((app) => app.label)
    .filter(adapters.screenTime.isShielded)
    .sort();
}

test('check 1: a fresh install that locks 2 apps reaches Home with the daily credits', async () => {
  const device = await launchApp();
  await skipIntroPanels();
  await pressControl('Allow screen-time access');
  await pressControl('Allow health access');
  await pressControl('Continue');
  await pressControl('Choose apps');
  await toggleApps('Clips', 'Feed');
  expect(screen.getByText('2 apps selected')).toBeVisible();
  await pressControl('Save');

  expect(screen.getByText('2 apps locked')).toBeVisible();
  expect(readBalance()).toBe('10');
  expect(readGroup('Daily credits')).toContain('+10');
  expect(listShieldedApps(device)).toEqual(['Clips', 'Feed']);
});

test('check 2: 30 min on a balance of 10 disables Confirm and needs 20 more Credits', async () => {
  const device = await launchApp(seedFreeUser);
  await pressControl('Unlock');
  await confirmUnlock('30 min');

  expect(getButton('Confirm')).toBeDisabled();
  expect(screen.getByText('Need 20 more Credits')).toBeVisible();
  expect(listShieldedApps(device)).toEqual(['Clips', 'Feed']);
});

test('check 3: 30 min on a balance of 40 leaves 10 and opens the apps for 30 min', async () => {
  const device = await launchApp(seedFreeUser, openOnConsecutiveDays(3));
  expect(readBalance()).toBe('40');
  await pressControl('Unlock');
  await confirmUnlock('30 min');
  expect(screen.getByText('10 Credits')).toBeVisible();
  expect(readTimer()).toBe('30:00');
  expect(listShieldedApps(device)).toEqual([]);

  await killApp();
  device.adapters.clock.advance(30 * MINUTE_MS - 1);
  expect(listShieldedApps(device)).toEqual([]);
  device.adapters.clock.advance(1);
  expect(listShieldedApps(device)).toEqual(['Clips', 'Feed']);

  await renderApp(device);
  expect(screen.getByText('2 apps locked')).toBeVisible();
  expect(readBalance()).toBe('10');
});

test('check 4: adding 15 min to a session costs 15 and moves its end by 15 min', async () => {
  const device = await launchApp(seedFreeUser, openOnConsecutiveDays(4), startUnlock(30));
  await advanceClock(device, 10 * MINUTE_MS);
  expect(screen.getByText('Unlocked until 9:30 AM')).toBeVisible();
  expect(screen.getByText('20 Credits')).toBeVisible();
  await pressControl('Add time');
  await confirmUnlock('15 min');

  expect(screen.getByText('Unlocked until 9:45 AM')).toBeVisible();
  expect(screen.getByText('5 Credits')).toBeVisible();
  expect(device.state.screenTime.schedule.endAt).toBe(new Date(2027, 0, 14, 9, 45).getTime());
});

test('check 5: 5 min of breathwork earns, and leaving after 2 min does not', async () => {
  const device = await launchApp(seedFreeUser);
  await openBreathwork();
  await runBreathwork(device, { lengthMin: 5, elapsedMin: 2 });
  await pressControl('Close');
  await pressControl('End session');
  await pressControl('Done');
  await pressControl('Home');
  expect(readBalance()).toBe('10');
  expect(device.state.health.mindfulSessions).toEqual([]);

  await openBreathwork();
  await runBreathwork(device, { lengthMin: 5 });
  await pressControl('Done');
  await pressControl('Home');
  expect(readBalance()).toBe('70');
  expect(device.state.health.mindfulSessions).toHaveLength(1);
  await pressControl('See all');
  expect(readGroup('Breathwork')).toContain('+60');
});

test('check 6: a free user who enables Steps gets the Paywall', async () => {
  await launchApp(seedFreeUser);
  await openSource('Steps');
  await pressControl('Earn from Steps', 'switch');
  expect(getHeading('Fairtime Pro')).toBeVisible();

  await pressControl('Close');
  expect(screen.getByRole('switch', { name: 'Earn from Steps' })).not.toBeChecked();
});

test('check 7: 6,500 steps with goal 7,000, baseline 6,000 and target 30 show 26', async () => {
  await launchApp(seedProUser, enableSteps, ...STEP_BASELINE_SEEDS, recordSteps(6500));
  expect(readGroup('6,500 / 7,000')).toContain('26 cr');
  expect(readBalance()).toBe('36');

  await openSource('Steps');
  expect(screen.getByText('Goal 7,000 · Baseline 6,000')).toBeVisible();
  expect(readGroup('Your goal')).toContain('30 cr');
  expect(screen.getByText('+26 cr')).toBeVisible();
});

test('check 8: a step sample entered by hand adds no Credits', async () => {
  const { adapters } = await launchApp(seedProUser, enableSteps, ...STEP_BASELINE_SEEDS);
  addSteps(adapters, 6500);
  adapters.healthSource.addSample({
    kind: 'steps',
    date: '2027-01-10',
    value: 5000,
    isManual: true,
  });
  await pullToRefresh();

  expect(readGroup('6,500 / 7,000')).toContain('26 cr');
  expect(readBalance()).toBe('36');
});

test('check 9: a strong week adds one preload, and reopening adds no second one', async () => {
  // Seven daily credits and five sessions of 90 Credits make 520, against a threshold of 504.
  const strongDay = [openOnConsecutiveDays(1), finishBreathwork(10)];
  const strongWeek = [openOnConsecutiveDays(2), ...Array(5).fill(strongDay).flat()];
  const device = await launchApp(seedFreeUser, ...strongWeek, skipDays(1));
  expect(readBalance()).toBe('552');
  expect(readGroup('Strong week preload')).toContain('+12');

  await cycleAppState();
  await restartApp(device);
  expect(screen.getAllByText('Strong week preload')).toHaveLength(1);
  expect(readBalance()).toBe('552');
});

test('check 10: a second rule opens the Paywall and saves after the purchase', async () => {
  await launchApp(seedFreeUser, addRule());
  await pressControl('Rules');
  await pressControl('Add rule');
  await typeText('Amount to reach', '20');
  await typeText('Reward', '25');
  await pressControl('Save rule');
  expect(getHeading('Fairtime Pro')).toBeVisible();
  await pressSubscribe();

  expect(getHeading('Rules')).toBeVisible();
  expect(screen.getByText('Breathe 10 min any day, earn 10 Credits')).toBeVisible();
  expect(screen.getByText('Breathe 20 min any day, earn 25 Credits')).toBeVisible();
});

test('check 11: without health access its sources say so, and breathwork still earns', async () => {
  const device = await launchApp(seedFreeUser, denyHealthAccess);
  await pressControl('Earn');
  for (const sourceName of ['Steps', 'Active calories', 'Workouts', 'Sleep', 'Stand hours']) {
    expect(readGroup(sourceName)).toContain('Health access off');
  }

  await pressControl('Start breathwork');
  await runBreathwork(device, { lengthMin: 5 });
  expect(getHeading('60 Credits earned')).toBeVisible();
});

test('check 12: restoring offline reports the store, and keeps the balance and the lock', async () => {
  const device = await launchApp(seedFreeUser);
  device.state.isConnected = false;
  await pressControl('Settings');
  await pressControl('Restore purchases');
  expect(screen.getByText('Store unavailable, try later')).toBeVisible();

  await pressControl('Back');
  expect(readBalance()).toBe('10');
  expect(listShieldedApps(device)).toEqual(['Clips', 'Feed']);
});
