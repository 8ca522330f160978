import { screen } from '@testing-library/react-native';

import { dismissNotice } from '../../src/services/system/noticeService';
import { openSource, skipIntroPanels } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp, restartApp } from '../support/ui/renderApp';
import { enableSteps, recordSteps, seedFreeUser, seedProUser, skipDays } from '../support/ui/seeds';
import {
  disableBreathwork,
  getSourceSwitch,
  launchSourceDetail,
  recordStepHistory,
} from '../support/ui/sourceScreens';

const STEPS_ONLY_SEEDS = [seedProUser, disableBreathwork, enableSteps];

describe('a goal suggestion', () => {
  const launchRunner = () =>
    launchSourceDetail('Steps', ...STEPS_ONLY_SEEDS, recordStepHistory(14_000));

  test('says what a usual day would earn', async () => {
    await launchRunner();
    expect(
      screen.getByText(
        'You usually walk 14,000 steps. With a goal of 15,500, a usual day earns 49 of 60 Credits.',
      ),
    ).toBeVisible();
  });

  test.each([
    ['Use 15,500', '15,500 steps'],
    ['Keep 7,000', '7,000 steps'],
  ])('is closed by "%s", which leaves a goal of %s', async (buttonLabel, expectedGoal) => {
    await launchRunner();
    await pressControl(buttonLabel);
    expect(readGroup('Daily goal')).toContain(expectedGoal);
    expect(queryButton('Use 15,500')).toBeNull();
  });

  test('appears on Home for an enabled source', async () => {
    await launchApp(...STEPS_ONLY_SEEDS, recordStepHistory(1500));
    expect(getButton('Use 1,700')).toBeVisible();
  });

  test('does not appear on Home for a disabled source', async () => {
    await launchApp(seedProUser, recordStepHistory(1500));
    await pressControl('Earn');
    await pressControl('Home');
    expect(queryButton('Use 1,700')).toBeNull();
  });

  test.each([
    [13, false],
    [14, true],
  ])('%d days after a dismissal, is shown: %s', async (dayCount, isShown) => {
    const dismiss = (context) => dismissNotice(context, 'goalSuggestion:steps');
    const seeds = [...STEPS_ONLY_SEEDS, dismiss, skipDays(dayCount), recordStepHistory(1500)];
    await launchSourceDetail('Steps', ...seeds);
    expect(queryButton('Use 1,700') !== null).toBe(isShown);
  });
});

describe("onboarding's step goal", () => {
  async function openGoalsStep(healthButtonLabel) {
    await launchApp(recordStepHistory(1500));
    await skipIntroPanels();
    await pressControl('Skip for now');
    await pressControl(healthButtonLabel);
  }

  test('takes the suggestion on a tap', async () => {
    await openGoalsStep('Allow health access');
    expect(screen.getByLabelText('Daily step goal')).toHaveDisplayValue('7,000');
    await pressControl('Use 1,700');
    expect(screen.getByLabelText('Daily step goal')).toHaveDisplayValue('1,700');
  });

  test('has no suggestion without health access', async () => {
    await openGoalsStep('Skip for now');
    expect(queryButton('Use 1,700')).toBeNull();
  });
});

describe('the offer to turn Breathwork off', () => {
  const TWO_SOURCE_SEEDS = [seedProUser, recordSteps(1000), enableSteps];

  test('appears with both figures once a second source is on', async () => {
    await launchSourceDetail('Steps', seedProUser, recordSteps(1000));
    await pressControl('Turn on');
    expect(
      screen.getByText(
        'Steps earns 30 Credits at its goal. With Breathwork off, it earns 60 Credits.',
      ),
    ).toBeVisible();
  });

  test('does not come before the Paywall', async () => {
    await launchSourceDetail('Steps', seedFreeUser, recordSteps(1000));
    expect(queryButton('Keep sharing')).toBeNull();
    await pressControl('Turn on');
    expect(getHeading('Fairtime Pro')).toBeVisible();
  });

  test('is not made while the other source has no data', async () => {
    await launchSourceDetail('Steps', seedProUser, enableSteps);
    expect(queryButton('Turn off Breathwork')).toBeNull();
  });

  test('turns Breathwork off from Home', async () => {
    await launchApp(...TWO_SOURCE_SEEDS);
    await pressControl('Turn off Breathwork');
    await openSource('Breathwork');
    expect(getSourceSwitch('Breathwork')).not.toBeChecked();
  });

  test('does not return after "Keep sharing"', async () => {
    const device = await launchApp(...TWO_SOURCE_SEEDS);
    await pressControl('Keep sharing');
    await restartApp(device);
    expect(queryButton('Keep sharing')).toBeNull();
  });
});
