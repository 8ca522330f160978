import { screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { injectSqlFault } from '../support/ui/faults';
import { sendEvent, pressControl, typeText } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  addRule,
  finishBreathwork,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { pressSystemBack } from '../support/ui/systemEvents';

const STORED_RULE = 'Breathe 10 min any day, earn 10 Credits';

async function openRules(...seeds) {
  await launchApp(...seeds);
  await pressControl('Rules');
}

async function openStoredRule(...seeds) {
  await openRules(seedFreeUser, addRule(), ...seeds);
  await pressControl(STORED_RULE);
}

function deleteWithScreenReader() {
  const rule = getButton(STORED_RULE);
  const { name } = rule.props.accessibilityActions.find(({ label }) => label === 'Delete rule');
  return sendEvent(rule, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

describe('the list', () => {
  test('starts empty', async () => {
    await openRules(seedFreeUser);
    expect(getHeading('No rules yet')).toBeVisible();
  });

  test('offers starter rules that fill the form', async () => {
    await openRules(seedFreeUser);
    await pressControl(/^Breathe 10 min/);
    await pressControl('Save rule');
    expect(readGroup('Active today')).toContain('0 / 10 min');
  });

  test.each([
    { state: 'Paid today', seeds: [addRule(), finishBreathwork(10)] },
    { state: 'Starts tomorrow', seeds: [finishBreathwork(10), addRule()] },
    { state: 'Starts on Friday', seeds: [finishBreathwork(10), addRule({ weekdays: [0, 5] })] },
    { state: 'Starts next Sunday', seeds: [finishBreathwork(10), addRule({ weekdays: [0] })] },
    { state: 'Not active today', seeds: [addRule({ weekdays: [1] })] },
    { state: 'Paused: choose its apps in Earn', seeds: [addRule({ sourceId: 'reading' })] },
    {
      state: 'Paused: more rules need Pro',
      seeds: [addRule(), addRule({ id: 'secondRule' }), skipDays(32)],
    },
  ])('shows "$state"', async ({ state, seeds }) => {
    await openRules(seedProUser, ...seeds);
    expect(screen.getByText(state)).toBeVisible();
  });

  test('shows no progress for a paid rule that was moved to another source', async () => {
    const moveRule = addRule({ sourceId: 'workout', threshold: 30 });
    await openRules(seedProUser, addRule(), finishBreathwork(10), moveRule);
    expect(readGroup('Paid today')).toEqual(['Paid today']);
  });

  test('shows no progress for a rule that cannot pay today', async () => {
    await openRules(seedFreeUser, addRule({ weekdays: [1] }));
    expect(readGroup('Not active today')).toEqual(['Not active today']);
  });

  test('after a lapse, names both changes that a newer rule on a Pro source needs', async () => {
    const addStepsRule = addRule({ id: 'secondRule', sourceId: 'steps', threshold: 2000 });
    await openRules(seedProUser, addRule(), addStepsRule, skipDays(32));
    expect(screen.getByText(/^Change the rule to Breathwork and delete the older/)).toBeVisible();
  });

  test('turns a rule off', async () => {
    await openRules(seedFreeUser, addRule());
    await pressControl(`Use rule: ${STORED_RULE}`, 'switch');
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Off')).toBeVisible();
  });
});

describe('the form', () => {
  test('edits the only rule of a free user without the Paywall', async () => {
    await openStoredRule();
    await typeText('Reward', '15');
    await pressControl('Saturday', 'checkbox');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Save rule');

    expect(getButton('Breathe 10 min on weekdays, earn 15 Credits')).toBeVisible();
    expect(screen.queryByText(STORED_RULE)).toBeNull();
  });

  test('takes the unit and the goal of a newly chosen source', async () => {
    await openStoredRule();
    await pressControl('Steps', 'radio');
    expect(screen.getByText('Walk 7,000 steps any day, earn 10 Credits')).toBeVisible();
  });

  test('names no first day for a rule that is off', async () => {
    await openRules(seedFreeUser, finishBreathwork(10), addRule());
    await pressControl(`Use rule: ${STORED_RULE}`, 'switch');
    await pressControl(STORED_RULE);
    expect(screen.queryByText(/so the rule starts/)).toBeNull();
  });

  test('names no first day for a rule that is paused', async () => {
    const addSecondRule = addRule({ id: 'secondRule', rewardCredits: 20 });
    await openRules(seedProUser, addRule(), addSecondRule, skipDays(32), finishBreathwork(10));
    await pressControl('Breathe 10 min any day, earn 20 Credits');
    expect(screen.queryByText(/so the rule starts/)).toBeNull();
  });

  test('says after a lapse how to get a working rule', async () => {
    await openRules(seedProUser, addRule({ sourceId: 'steps', threshold: 2000 }), skipDays(32));
    await pressControl(/^Walk 2,000 steps/);
    expect(screen.getByText(/Change the rule to Breathwork, or renew Pro/)).toBeVisible();
  });

  test('names the cause of an ambiguous amount', async () => {
    await openStoredRule();
    await typeText('Amount to reach', '10,00');
    await pressControl('Save rule');
    expect(screen.getByText(/^The separator is out of place/)).toBeVisible();
  });

  test('refuses a reward above 240', async () => {
    await openStoredRule();
    await typeText('Reward', '241');
    await pressControl('Save rule');
    expect(screen.getByText('That’s out of range. Enter 1 to 240.')).toBeVisible();
  });

  test('refuses a rule without a weekday', async () => {
    await openRules(seedFreeUser, addRule({ weekdays: [1] }));
    await pressControl(/^Breathe 10 min on Mon/);
    await pressControl('Monday', 'checkbox');
    await pressControl('Save rule');
    expect(screen.getByText('Choose at least one day.')).toBeVisible();
  });

  test('keeps the draft when saving fails', async () => {
    await openStoredRule(injectSqlFault({ pattern: /UPDATE earnRule/ }));
    await typeText('Reward', '15');
    await pressControl('Save rule');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('15');
  });

  test('closes without a confirmation when nothing changed', async () => {
    await openStoredRule();
    await pressControl('Close');
    expect(getHeading('Rules')).toBeVisible();
  });

  test('keeps its changes when discarding is declined', async () => {
    await openStoredRule();
    await typeText('Reward', '15');
    await pressSystemBack();
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Reward')).toHaveDisplayValue('15');
  });

  test('leaves the rule as it was when its changes are discarded', async () => {
    await openStoredRule();
    await typeText('Reward', '15');
    await pressControl('Close');
    await pressControl('Discard');
    expect(getButton(STORED_RULE)).toBeVisible();
  });
});

describe('under Commitment', () => {
  beforeEach(() => openRules(seedProUser, addRule(), (context) => setStrictModeOn(context, true)));

  test('adding a rule is held before the form opens', async () => {
    await pressControl('Add rule');
    expect(getButton('Request changes')).toBeVisible();
  });

  test('a deletion that is not confirmed keeps the rule', async () => {
    await deleteWithScreenReader();
    await pressControl('Cancel');
    expect(getButton(STORED_RULE)).toBeVisible();
  });

  test('a confirmed deletion offers no Undo', async () => {
    await deleteWithScreenReader();
    await pressControl('Delete');
    expect([getHeading('No rules yet'), queryButton('Undo')]).toEqual([expect.anything(), null]);
  });
});

describe('deleting', () => {
  test.each([
    ['a swipe', () => sendEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen')],
    ['the screen reader’s action', deleteWithScreenReader],
    ['the form', () => pressControl(STORED_RULE).then(() => pressControl('Delete rule'))],
  ])('works through %s', async (name, deleteRule) => {
    await openRules(seedFreeUser, addRule());
    await deleteRule();
    expect(getHeading('No rules yet')).toBeVisible();
  });

  test('is reversed by Undo', async () => {
    await openRules(seedFreeUser, addRule());
    await deleteWithScreenReader();
    await pressControl('Undo');
    expect(screen.getByRole('switch', { name: `Use rule: ${STORED_RULE}` })).toBeChecked();
  });

  test('of two rules in a row is reversed by one Undo', async () => {
    await openRules(seedProUser, addRule(), addRule({ id: 'secondRule', threshold: 20 }));
    await deleteWithScreenReader();
    await sendEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen');
    await pressControl('Undo');
    expect(screen.getAllByRole('switch')).toHaveLength(2);
  });

  test('keeps the ledger entry of the rule readable', async () => {
    await openRules(seedFreeUser, addRule(), finishBreathwork(10));
    await deleteWithScreenReader();
    await pressControl('Home');
    expect(readGroup('Rule: Breathe 10 min')).toContain('+10');
  });
});
