import { screen } from '@testing-library/react-native';

import { setSourceGoal } from '../../src/services/earning/sourceService';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  denyHealthAccess,
  enableReading,
  enableSteps,
  finishBreathwork,
  recordReading,
  recordSteps,
  seedFreeUser,
  seedProUser,
} from '../support/ui/seeds';
import { disableBreathwork, recordStepHistory } from '../support/ui/sourceScreens';
import { cycleAppState } from '../support/ui/systemEvents';

const setBreathworkGoal = (goal) => (context) => setSourceGoal(context, 'breathwork', goal);

async function launchEarn(...seeds) {
  const device = await launchApp(...seeds);
  await pressControl('Earn');
  return device;
}

describe('Earn for a free user', () => {
  test('marks the Pro sources', async () => {
    await launchEarn(seedFreeUser);
    expect(readGroup('Steps')).toContain('Pro');
    expect(readGroup('Breathwork')).not.toContain('Pro');
  });

  test("shows a health source's progress and calibrated rate", async () => {
    await launchEarn(seedFreeUser, recordStepHistory(5000), recordSteps(4210));
    expect(readGroup('Steps')).toEqual([
      'Steps',
      '4,210 / 7,000 today',
      'Pro',
      '150 steps earn 1 Credit',
    ]);
  });

  test('shows the rate of a source that has no apps yet', async () => {
    await launchEarn(seedFreeUser);
    expect(readGroup('Reading')).toContain('1 min earns 2 Credits');
  });

  test('opens the Paywall from the line on what Pro adds', async () => {
    await launchEarn(seedFreeUser);
    await pressControl(/^Earn from what you already do/);
    expect(getHeading('Fairtime Pro')).toBeVisible();
  });

  test('reads no health data while another tab is shown', async () => {
    const { adapters } = await launchEarn(seedFreeUser);
    await pressControl('Home');
    const readDays = jest.spyOn(adapters.healthSource, 'readDays');
    await cycleAppState();
    expect(readDays).not.toHaveBeenCalled();
  });
});

describe('Earn for a Pro user', () => {
  test('shows the progress, the Credits and the rate of an enabled source', async () => {
    await launchEarn(seedProUser, enableReading, recordReading(12));
    expect(readGroup('Reading')).toEqual([
      'Reading',
      '12 / 20 min today',
      '14 cr',
      '1 min earns 2 Credits after 5 min',
    ]);
  });

  test('has no line on what Pro adds', async () => {
    await launchEarn(seedProUser);
    expect(queryButton(/^Earn from what you already do/)).toBeNull();
  });

  test('says when a request for health access was refused', async () => {
    await launchEarn(seedProUser, denyHealthAccess);
    await pressControl('Allow health access');
    expect(screen.getByText(/^Access is still off/)).toBeVisible();
  });
});

describe('Earn with breathwork replaced by other sources', () => {
  // Breathwork pays 30 as one of two sources, and Steps then 60 as the only one.
  const SEEDS = [
    seedProUser,
    enableSteps,
    finishBreathwork(5),
    disableBreathwork,
    recordSteps(7000),
  ];

  test('leads with the sum that the sources have paid', async () => {
    await launchEarn(...SEEDS);
    expect(readGroup('of 60 Credits')).toEqual(['90', 'of 60 Credits']);
  });

  test('shows what a source paid before it was turned off', async () => {
    await launchEarn(...SEEDS);
    expect(readGroup('Breathwork')).toContain('30 cr · Off');
  });

  test('still starts a breathwork session', async () => {
    await launchEarn(...SEEDS);
    await pressControl('Start breathwork');
    expect(getButton('Start')).toBeVisible();
  });
});

test("Home's breathwork row opens the session", async () => {
  await launchApp(seedFreeUser);
  await pressControl(/^Breathwork/);
  expect(getButton('Start')).toBeVisible();
});

describe('the breathwork card', () => {
  test('names a longer session when the default one would pay nothing', async () => {
    await launchEarn(seedFreeUser, setBreathworkGoal(20));
    expect(screen.getByText('0 / 20 min today · 10 min earns 20 cr')).toBeVisible();
  });

  test('names the minutes still needed when no single session would pay', async () => {
    await launchEarn(seedFreeUser, setBreathworkGoal(60));
    expect(screen.getByText('0 / 60 min today · earns after another 16 min')).toBeVisible();
  });

  test('says "nothing more to earn" at the daily maximum', async () => {
    await launchEarn(seedFreeUser, finishBreathwork(10));
    expect(screen.getByText('10 / 5 min today · nothing more to earn')).toBeVisible();
  });
});

describe("Home's earning section", () => {
  test('does not mention midnight while background reading works', async () => {
    await launchApp(seedProUser, recordSteps(4000), enableSteps);
    expect(getButton('Refresh. Read at 9:00 AM')).toBeVisible();
    expect(screen.queryByText(/midnight/)).toBeNull();
  });

  test('asks for an open before midnight when background reading is impossible', async () => {
    const { state } = await launchApp(seedProUser, recordSteps(4000), enableSteps);
    await cycleAppState(() => (state.health.backgroundStatus = 'unsupported'));
    expect(getButton(/^Refresh\. .* Open Fairtime before midnight/)).toBeVisible();
  });
});
