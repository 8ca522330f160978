import { createToken } from '../../dev/fakes/fakeScreenTime';
import { WORKING_WEEKDAYS } from '../../src/domain/rules';
import { deleteRule, restoreRule, setRuleEnabled } from '../../src/services/earning/ruleService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled, setSourceGoal } from '../../src/services/earning/sourceService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import {
  deleteBlockedPeriod,
  saveBlockedPeriod,
  setDailyLimit,
} from '../../src/services/unlock/limitService';
import { setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { openChangeWindow } from '../support/limits';
import { listSettingWriters } from '../support/settingWriters';
import { createStrictUser } from '../support/strictUser';
import { NIGHT, WORK } from '../support/unlockPolicy';
import { saveTestRule } from '../support/userActions';

const HELD = { code: 'STRICT_MODE' };

const editRule = (context, changes) =>
  saveTestRule(context, { weekdays: WORKING_WEEKDAYS, ...changes });
const editGoals = (context, changes) =>
  saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 60, ...changes });
const editNight = (context, changes) => saveBlockedPeriod(context, { ...NIGHT, ...changes });
const lockApps = (context, labels, options) =>
  saveBlockSet(context, createToken(...labels), options);

async function restoreCopyOfRule(context) {
  const [rule] = (await loadSnapshot(context)).rules;
  return restoreRule(context, { ...rule, id: 'deletedRule' });
}

// Each row is `[writer, description, service, arguments after context, name of the change]`.
// prettier-ignore
const EASING_CALLS = [
  ['saveBlockSet', 'removing an app', lockApps, [['Feed']], 'blockSet'],
  ['saveBlockSet', 'swapping an app', lockApps, [['Feed', 'Forum', 'Chatter']], 'blockSet'],
  ['setDailyLimit', 'raising the limit', setDailyLimit, [65], 'dailyLimit'],
  ['setDailyLimit', 'turning the limit off', setDailyLimit, [null], 'dailyLimit'],
  ['saveBlockedPeriod', 'moving a period', editNight, [{ startMinute: 0, endMinute: 600 }], 'blockedPeriods'],
  ['deleteBlockedPeriod', 'deleting a period', deleteBlockedPeriod, ['night'], 'blockedPeriods'],
  ['saveGoals', 'raising the target', editGoals, [{ dailyUnlockTargetMin: 61 }], 'unlockTarget'],
  ['saveGoals', 'lowering the step goal', editGoals, [{ dailyStepGoal: 6999 }], 'sourceGoal'],
  ['saveConversionRate', 'lowering the rate', saveConversionRate, [0.5], 'conversionRate'],
  ['saveConversionRate', 'raising the rate', saveConversionRate, [2], 'conversionRate'],
  ['setSourceGoal', 'lowering a goal', setSourceGoal, ['reading', 19], 'sourceGoal'],
  ['setSourceEnabled', 'turning a source off', setSourceEnabled, ['steps', false], 'sourceOff'],
  ['setSourceApps', 'adding an app', setSourceApps, ['reading', createToken('Books', 'Drafts')], 'sourceApps'],
  ['saveRule', 'adding a rule', editRule, [{ id: 'newRule' }], 'ruleAdded'],
  ['saveRule', 'changing the source', editRule, [{ sourceId: 'activeCalories' }], 'ruleEdited'],
  ['saveRule', 'lowering the threshold', editRule, [{ threshold: 1999 }], 'ruleEdited'],
  ['saveRule', 'raising the reward', editRule, [{ rewardCredits: 16 }], 'ruleEdited'],
  ['saveRule', 'swapping weekdays', editRule, [{ weekdays: [6] }], 'ruleEdited'],
  ['setRuleEnabled', 'turning a rule on', setRuleEnabled, ['disabledRule', true], 'ruleOn'],
  ['restoreRule', 'undoing a deletion', restoreCopyOfRule, [], 'ruleAdded'],
  ['setStrictModeOn', 'turning strict mode off', setStrictModeOn, [false], 'strictMode'],
];

// prettier-ignore
const ALLOWED_CALLS = [
  ['saveBlockSet', 'adding an app', lockApps, [['Clips', 'Feed', 'Forum']]],
  ['saveBlockSet', 'locking the only app of a source', lockApps, [['Clips', 'Feed', 'Lingo'], { removesFromSources: true }]],
  ['setDailyLimit', 'lowering the limit', setDailyLimit, [55]],
  ['saveBlockedPeriod', 'extending a period', editNight, [{ startMinute: 22 * 60 }]],
  ['saveBlockedPeriod', 'renaming a period', editNight, [{ name: 'Sleep' }]],
  ['saveBlockedPeriod', 'adding a period', saveBlockedPeriod, [WORK]],
  ['deleteBlockedPeriod', 'deleting a period that another covers', deleteBlockedPeriod, ['covered']],
  ['saveGoals', 'lowering the target', editGoals, [{ dailyUnlockTargetMin: 30 }]],
  ['saveGoals', 'raising the step goal', editGoals, [{ dailyStepGoal: 9000 }]],
  ['setSourceGoal', 'raising a goal', setSourceGoal, ['reading', 30]],
  ['setSourceEnabled', 'turning a source on', setSourceEnabled, ['sleep', true]],
  ['setSourceApps', 'removing one app', setSourceApps, ['reading', createToken('Books')]],
  ['setSourceApps', 'removing every app', setSourceApps, ['reading', createToken()]],
  ['setSourceApps', 'choosing the first apps', setSourceApps, ['focus', createToken('Drafts')]],
  ['saveRule', 'making a rule harder', editRule, [{ threshold: 3000, rewardCredits: 5, weekdays: [1] }]],
  ['setRuleEnabled', 'turning a rule off', setRuleEnabled, ['testRule', false]],
  ['deleteRule', 'deleting a rule', deleteRule, ['testRule']],
];

// The other functions that write to a table of settings, by the reason that they need no row.
const OTHER_WRITERS_BY_REASON = {
  'runs inside a service above': [
    'writeRule',
    'writeRuleDeletion',
    'writeRuleEnabled',
    'writeSourceApps',
    'writeSourceGoal',
  ],
  'writes a setting that no earning or price depends on': [
    'saveUsageBeforeFairtime',
    'setNotificationsOn',
    'setReminderOn',
    'writeUsageBefore',
  ],
  'must always be possible': [
    'applyEntitlementToSources',
    'cancelChangeWindow',
    'requestChangeWindow',
  ],
  'writes state that the user does not choose': [
    'recordVoidedSelection',
    'completeOnboarding',
    'dismissInterruption',
    'ensureProfile',
    'recomputeOutdatedBaselines',
    'recordInterruption',
    'refreshBlockSetCounts',
    'saveReading',
    'storeChangedRates',
    'storeReadings',
  ],
};

async function loadSettings(context) {
  const { profile, blockSet, blockedPeriods, sources, rules } = await loadSnapshot(context);
  return {
    profile,
    blockedPeriods,
    token: blockSet.selectionToken,
    sources: sources.map(({ goal, enabled, appSelectionToken }) => [
      goal,
      enabled,
      appSelectionToken,
    ]),
    rules: rules.map(({ source, ...rule }) => rule),
  };
}

test('every function that writes a setting is listed in this file', () => {
  const testedWriters = [...EASING_CALLS, ...ALLOWED_CALLS].map(([writer]) => writer);
  const listedWriters = new Set([
    ...testedWriters,
    ...Object.values(OTHER_WRITERS_BY_REASON).flat(),
  ]);
  expect(listSettingWriters()).toEqual([...listedWriters].sort());
});

describe.each(EASING_CALLS)('%s: %s', (_, __, service, serviceArguments, change) => {
  test('is refused outside a window, and stores nothing', async () => {
    const context = await createStrictUser();
    const settings = await loadSettings(context);
    await expect(service(context, ...serviceArguments)).rejects.toMatchObject({
      ...HELD,
      details: { change },
    });
    expect(await loadSettings(context)).toEqual(settings);
  });

  test('applies in a window', async () => {
    const context = await createStrictUser();
    await openChangeWindow(context);
    await handleAppOpen(context);
    const settings = await loadSettings(context);
    await service(context, ...serviceArguments);
    expect(await loadSettings(context)).not.toEqual(settings);
  });
});

test.each(ALLOWED_CALLS)('%s: %s applies at once', async (_, __, service, serviceArguments) => {
  const context = await createStrictUser();
  const settings = await loadSettings(context);
  await service(context, ...serviceArguments);
  expect(await loadSettings(context)).not.toEqual(settings);
});
