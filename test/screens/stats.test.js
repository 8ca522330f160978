import { screen, within } from '@testing-library/react-native';

import { insertHistory } from '../../dev/scenarios/insertHistory';
import { saveUsageBeforeFairtime } from '../../src/services/history/usageBeforeService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { confirmUnlock, pressSubscribe } from '../support/ui/flows';
import { pressControl, sendEvent, typeText } from '../support/ui/gestures';
import { getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  enableSteps,
  finishBreathwork,
  recordSteps,
  seedFreeUser,
  seedProUser,
  skipDays,
  startUnlock,
} from '../support/ui/seeds';

const HIDDEN = { includeHiddenElements: true };
// 30 minutes on the first day and none on the second: 15 on an average day.
const FIRST_DAY = [finishBreathwork(5), startUnlock(30), skipDays(1)];
const ACTIVE_YESTERDAY = [seedFreeUser, ...FIRST_DAY];

const setUsageBefore = (minutes) => (context) => saveUsageBeforeFairtime(context, minutes);
const hideAppUsage = ({ screenTime }) => (screenTime.getDailyAverages = async () => ({}));
const readAverage = () => screen.getByRole('summary').props['aria-label'];

async function openStats(...seeds) {
  await launchApp(...seeds);
  await pressControl('Stats');
}

function pressColumn(index) {
  return sendEvent(screen.getAllByTestId(`chart-column-${index}`, HIDDEN)[0], 'press');
}

function readAxis(chartIndex) {
  const axis = screen.getAllByTestId('chart-axis', HIDDEN)[chartIndex];
  return within(axis)
    .getAllByText(/\d/, HIDDEN)
    .map((label) => label.props.children);
}

function revokeAccess(context) {
  context.screenTime.setAccess(false);
  return handleAppOpen(context);
}

describe('a day on which the lock was off', () => {
  test('is named on the average card', async () => {
    await openStats(...ACTIVE_YESTERDAY, revokeAccess);
    expect(screen.getByText('Leaves out 1 day when the lock was off')).toBeVisible();
  });

  test('is not shown as a day without unlocks', async () => {
    await openStats(...ACTIVE_YESTERDAY, revokeAccess);
    expect(screen.getByText('Not counted: the lock was off')).toBeVisible();
  });

  test('gives no average when the range has no other day', async () => {
    await openStats(seedFreeUser, revokeAccess, skipDays(2));
    expect(screen.getByText('No average yet')).toBeVisible();
  });
});

describe('the average day', () => {
  test.each([
    [60, '75% less than the 1 h before Fairtime.'],
    [10, '50% more than the 10 min before Fairtime.'],
    [15, 'the same as before Fairtime.'],
    [null, '75% less than your daily target of 1 h.'],
  ])('is compared with a usage before of %s', async (minutes, expectedText) => {
    await openStats(...ACTIVE_YESTERDAY, setUsageBefore(minutes));
    expect(readAverage()).toBe(`You unlocked 15 min on an average day, ${expectedText}`);
  });

  test('is compared with the measured use of the first BlockSet', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(screen.getByText('Before Fairtime: 2 h a day in these apps')).toBeVisible();
  });

  test('is compared with the figure entered in Daily goals', async () => {
    await launchApp(...ACTIVE_YESTERDAY);
    await pressControl('Settings');
    await pressControl(/^Daily goals/);
    await typeText('Use before Fairtime', '45');
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Stats');
    expect(screen.getByText('Before Fairtime: 45 min a day in these apps')).toBeVisible();
  });

  test('says how many days it is based on during the first week', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(screen.getByText('Based on your first 2 days')).toBeVisible();
  });

  test('drops the unused minutes after "Lock now"', async () => {
    await openStats(seedFreeUser, finishBreathwork(5), startUnlock(30));
    await pressControl('Home');
    await pressControl('Lock now');
    await pressControl('Lock apps');
    await pressControl('Stats');
    expect(readAverage()).toMatch(/^You unlocked [01] min/);
  });
});

describe('the prompt for the usage before Fairtime', () => {
  const openPrompt = (...seeds) => openStats(hideAppUsage, ...ACTIVE_YESTERDAY, ...seeds);

  test('compares the average with the saved figure', async () => {
    await openPrompt();
    await typeText('Use before Fairtime', '150');
    await pressControl('Save');
    expect(screen.getByText('Before Fairtime: 2 h 30 min a day in these apps')).toBeVisible();
  });

  test('shows the accepted range for a figure outside it', async () => {
    await openPrompt();
    await typeText('Use before Fairtime', '2000');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/1,440/);
  });

  test('closes after "Skip"', async () => {
    await openPrompt();
    await pressControl('Skip');
    expect(queryButton('Skip')).toBeNull();
  });

  test('does not return after the figure is cleared', async () => {
    await openPrompt(setUsageBefore(90), setUsageBefore(null));
    expect(queryButton('Skip')).toBeNull();
  });
});

describe('the charts', () => {
  test.each([
    ['its bar', () => pressColumn(5)],
    ['the stepper', () => sendEvent(screen.getAllByLabelText('Previous day')[0], 'press')],
  ])('show the figures of a day that is selected with %s', async (name, selectYesterday) => {
    await openStats(...ACTIVE_YESTERDAY);
    await selectYesterday();
    expect(readGroup('30 min · 1 unlock')).toContain('Yesterday');
    expect(readGroup('70 earned · 30 spent')).toContain('Yesterday');
  });

  test('describe a day without an unlock', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(readGroup('No unlocks')).toContain('Today');
  });

  test('draw a check mark only for a day of use without an unlock', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    const [plot] = screen.getAllByTestId('chart-plot', HIDDEN);
    await sendEvent(plot, 'layout', { nativeEvent: { layout: { width: 290 } } });
    expect(screen.getAllByTestId('chart-check', HIDDEN)).toHaveLength(1);
  });

  test('count a day exactly at the target as within it', async () => {
    await openStats(seedFreeUser, finishBreathwork(5), startUnlock(60), skipDays(1));
    expect(screen.getByText('2 of 2 days within 1 h')).toBeVisible();
  });

  test('include the daily target in the axis of minutes', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(readAxis(0)).toEqual(['60', '40', '20', '0']);
  });

  test('draw the Credits spent below the axis at 30 days', async () => {
    await openStats(seedProUser, ...FIRST_DAY);
    await pressControl('30 days', 'radio');
    expect(readAxis(1)).toEqual(['90', '60', '30', '0', '30']);
  });

  test('page through a long history by year', async () => {
    await openStats((context) => insertHistory(context, 400), seedProUser);
    await pressControl('All', 'radio');
    await pressControl('A year earlier');
    expect(screen.getAllByText('January 2026')).toHaveLength(2);
  });

  test('show the value of a selected day on Source Detail', async () => {
    await launchApp(seedProUser, recordSteps(8000, -1), enableSteps);
    await pressControl(/^Steps/);
    await pressColumn(12);
    expect(readGroup('8,000 steps · Goal reached')).toContain('Yesterday');
  });
});

describe('the totals', () => {
  test('are replaced by the empty state on a first day with only daily credits', async () => {
    await openStats(seedFreeUser);
    expect(getHeading('No activity recorded yet')).toBeVisible();
  });

  test('show each origin’s share of the Credits', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    expect(readGroup('Breathwork')).toContain('60 cr · 75%');
    expect(readGroup('Daily credits')).toContain('20 cr · 25%');
  });

  test('explain the balance with the Credits from earlier days', async () => {
    await openStats(...ACTIVE_YESTERDAY, skipDays(10));
    const text = 'With 40 from earlier days, your balance is 50 Credits.';
    expect(screen.getByText(text)).toBeVisible();
  });

  test('include an unlock that was bought after Stats was last shown', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    await pressControl('Home');
    await pressControl('Unlock');
    await confirmUnlock('15 min');
    await pressControl('Stats');
    expect(readGroup('Unlocks')).toContain('2');
  });
});

describe("a free user's range", () => {
  test('stays at 7 days when the Paywall is closed', async () => {
    await openStats(...ACTIVE_YESTERDAY);
    await pressControl('All', 'radio');
    await pressControl('Close');
    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  test('is the requested one after the purchase', async () => {
    await openStats(...ACTIVE_YESTERDAY, skipDays(10));
    await pressControl('30 days', 'radio');
    await pressSubscribe();
    expect(readGroup('Unlocks')).toContain('1');
  });
});

test('a week that began today reads as one day', async () => {
  const insertSixWeeks = (context) => insertHistory(context, 42);
  await openStats(insertSixWeeks, seedProUser, startUnlock(5));
  await pressControl('All', 'radio');
  expect(screen.getByText('5 min · 1 unlock')).toBeVisible();
});
