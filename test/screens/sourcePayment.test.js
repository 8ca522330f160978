import { screen } from '@testing-library/react-native';

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { removeAppsFromSources } from '../../src/services/earning/sourceAppsService';
import { setSourceGoal } from '../../src/services/earning/sourceService';
import { saveConversionRate } from '../../src/services/earning/targetService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { dragSlider, pressControl, typeText } from '../support/ui/gestures';
import { getHeading, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  enableReading,
  enableSteps,
  finishBreathwork,
  recordReading,
  recordSteps,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { holdChanges, launchSourceDetail, recordStepHistory } from '../support/ui/sourceScreens';

const TARGET_CAP_TEXT = /today’s target stays at 60 Credits\. A target of 120 Credits applies/;

async function openSetting(rowTitle, ...seeds) {
  await launchApp(...seeds);
  await pressControl('Settings');
  await pressControl(rowTitle);
}

describe('the status of a source', () => {
  test.each([
    { minutes: 3, status: '3 more min to start earning' },
    { minutes: 12, status: '8 more min to your goal' },
    { minutes: 20, status: 'Goal reached' },
    { minutes: 60, status: 'Daily maximum reached' },
  ])('is "$status" after $minutes min', async ({ minutes, status }) => {
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(minutes));
    expect(screen.getByText(status)).toBeVisible();
  });
});

describe('the formula', () => {
  test('shows figures that give the 28 Credits of a 3-minute session', async () => {
    await launchSourceDetail('Breathwork', seedFreeUser);
    expect(readGroup('Baseline')).toContain('2.5 min');
    expect(readGroup('Earning starts')).toContain('1.25 min');
    expect(screen.getByText('1 min earns 16 Credits')).toBeVisible();
  });

  test('says that a higher target applies from tomorrow', async () => {
    const doubleRate = (context) => saveConversionRate(context, 2);
    await launchSourceDetail('Breathwork', seedFreeUser, finishBreathwork(5), doubleRate);
    expect(screen.getByText(TARGET_CAP_TEXT)).toBeVisible();
  });

  test('has a chart with a summary for a screen reader', async () => {
    await launchSourceDetail('Steps', seedProUser, recordSteps(8000, -1), recordSteps(5000, -2));
    expect(screen.getByLabelText(/2 days have data and 1 reached the goal/)).toBeVisible();
  });
});

describe('a paid amount', () => {
  test('that equals the formula has no explanation', async () => {
    await launchSourceDetail('Breathwork', seedFreeUser, finishBreathwork(5));
    expect(screen.queryByText(/^Why /)).toBeNull();
  });

  test('above the formula is explained', async () => {
    const raiseGoal = (context) => setSourceGoal(context, 'breathwork', 10);
    await launchSourceDetail('Breathwork', seedFreeUser, finishBreathwork(5), raiseGoal);
    expect(screen.getByText(/^It paid 60 Credits earlier .* is worth 20 Credits/)).toBeVisible();
  });

  test('below the formula is explained by the daily maximum', async () => {
    const seeds = [seedProUser, finishBreathwork(10), recordSteps(7000), enableSteps];
    await launchSourceDetail('Steps', ...seeds);
    expect(screen.getByText(/worth 30 Credits, but .* at most 90 Credits a day/)).toBeVisible();
  });

  test('below the formula names what the other sources have paid', async () => {
    const seeds = [seedProUser, finishBreathwork(5), recordSteps(9000), enableSteps];
    await launchSourceDetail('Steps', ...seeds);
    expect(screen.getByText(/and the others have paid 60 Credits\.$/)).toBeVisible();
  });
});

describe('the preview of turning a source on', () => {
  test('names the share of the target', async () => {
    await launchSourceDetail('Reading', seedProUser);
    expect(
      screen.getByText(/2 sources share .* 60 Credits. Each earns 30 Credits at its goal/),
    ).toBeVisible();
  });

  test('promises no amount for today before the apps are chosen', async () => {
    const removeApps = (context) => removeAppsFromSources(context, createToken('Books'));
    const seeds = [seedProUser, enableReading, recordReading(12), handleAppOpen, removeApps];
    await launchSourceDetail('Reading', ...seeds);
    expect(screen.queryByText(/^Today.* adds/)).toBeNull();
  });

  test('after a lapse, says what a renewal pays from all sources', async () => {
    const seeds = [seedProUser, enableReading, enableSteps, skipDays(40)];
    await launchSourceDetail('Steps', ...seeds, recordSteps(7000), recordReading(20));
    expect(screen.getByText(/^Renewing adds 40 Credits at once/)).toBeVisible();
  });

  test.each([
    ['adds 26 Credits at once', [recordStepHistory(6000), recordSteps(6500)]],
    ['adds only 14 Credits', [finishBreathwork(3), finishBreathwork(3)]],
    ['adds nothing', [finishBreathwork(10), recordSteps(7000)]],
  ])('says that today it %s', async (expectedText, seeds) => {
    await launchSourceDetail('Steps', seedFreeUser, ...seeds);
    expect(screen.getByText(new RegExp(`^Today.* ${expectedText}`))).toBeVisible();
  });
});

describe("a source's goal sheet", () => {
  beforeEach(async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(10));
    await pressControl('Daily goal');
    await typeText('Daily goal', '10');
  });

  test('says before Save what a lower goal pays', () => {
    expect(screen.getByText('Saving adds 20 Credits for today’s activity.')).toBeVisible();
  });

  test('applies the goal at once', async () => {
    await pressControl('Save');
    expect(screen.getByText('+30 cr')).toBeVisible();
  });
});

describe('the sheets of Settings', () => {
  test('say before Save that a higher target waits after a payment', async () => {
    await openSetting('Daily goals', seedFreeUser, finishBreathwork(5));
    await typeText('Daily unlock target', '120');
    expect(screen.getByText(TARGET_CAP_TEXT)).toBeVisible();
  });

  test('say the same of a higher rate', async () => {
    await openSetting('Conversion rate', seedFreeUser, finishBreathwork(5));
    await dragSlider('Conversion rate', 20);
    expect(screen.getByText(TARGET_CAP_TEXT)).toBeVisible();
  });

  test('save the use before Fairtime with the goals', async () => {
    await openSetting('Daily goals', seedFreeUser);
    await typeText('Use before Fairtime', '95');
    await pressControl('Save');
    await pressControl('Daily goals');
    expect(screen.getByLabelText('Use before Fairtime')).toHaveDisplayValue('95');
  });

  test('mention no wait before a payment', async () => {
    await openSetting('Daily goals', seedFreeUser);
    await typeText('Daily unlock target', '120');
    expect(screen.queryByText(/tomorrow/)).toBeNull();
  });
});

describe('while strict mode holds changes', () => {
  test('the Commitment sheet opens instead of the rate form', async () => {
    await openSetting('Conversion rate', seedFreeUser, holdChanges);
    expect(getHeading('This one can wait until morning')).toBeVisible();
  });

  test('the goals sheet names what would be refused', async () => {
    await openSetting('Daily goals', seedFreeUser, holdChanges);
    expect(screen.getByText(/a lower goal or a higher target has to wait/)).toBeVisible();
  });

  test('turning a source off opens the Commitment sheet', async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, holdChanges);
    await pressControl('Earn from Reading', 'switch');
    expect(getHeading('This one can wait until morning')).toBeVisible();
  });
});
