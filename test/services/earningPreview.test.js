import { getMinuteOfDay } from '../../src/domain/dates';
import {
  areBreathworkOptionsOutdated,
  previewEnabledSource,
  previewSettings,
} from '../../src/domain/earningPreview';
import { purchasePlan, refreshEntitlement } from '../../src/services/billing/entitlementService';
import { refreshSource } from '../../src/services/earning/refreshService';
import { loadSourcePotential } from '../../src/services/earning/sourceHistoryService';
import { setSourceEnabled, setSourceGoal } from '../../src/services/earning/sourceService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { loadSourceState } from '../support/storedData';
import {
  addSteps,
  advanceMinutes,
  completeBreathworkSession,
  openAfterDays,
  saveTestRule,
} from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

let context;

const loadInputs = async () => (await loadSnapshot(context)).earningInputs;
const readSteps = () => refreshSource(context, 'steps');

async function enableStepsWithPurchase() {
  await purchasePlan(context, 'pro.yearly');
  return setSourceEnabled(context, 'steps', true);
}

describe('turning Steps on as a free user', () => {
  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  test('previews the Credits that the purchase pays at once', async () => {
    for (const dayOffset of [-1, -2, -3]) addSteps(context, 6000, dayOffset);
    addSteps(context, 6500);
    await readSteps();
    expect(previewEnabledSource(await loadInputs(), 'steps').credits).toBe(26);
    expect(await enableStepsWithPurchase()).toBe(26);
  });

  test('previews what the daily maximum leaves for the goal', async () => {
    await completeBreathworkSession(context, 3);
    await completeBreathworkSession(context, 3);
    expect(previewEnabledSource(await loadInputs(), 'steps').creditsAtGoal).toBe(90 - 76);
  });
});

test('after a lapse, the share includes the sources that a renewal restores', async () => {
  ({ context } = await createProUser(['breathwork', 'sleep'], { productId: 'pro.monthly' }));
  await openAfterDays(context, 40);
  await refreshEntitlement(context);
  expect(await loadSourceState(context, 'steps')).toMatchObject({
    needsPro: true,
    goalCredits: 20,
  });
  expect(previewEnabledSource(await loadInputs(), 'steps').creditsAtGoal).toBe(20);
});

describe('changed settings', () => {
  beforeEach(async () => {
    ({ context } = await createProUser(['steps']));
  });

  test('a lower goal previews what it pays, with the baseline that it gives', async () => {
    addSteps(context, 3000);
    await readSteps();
    const goal = { sourceId: 'steps', value: 4000 };
    expect(previewSettings(await loadInputs(), { goal }).credits).toBe(26);
    expect(await setSourceGoal(context, 'steps', 4000)).toBe(26);
  });

  test('a higher rate after a payment previews a capped target', async () => {
    addSteps(context, 7000);
    await readSteps();
    expect(previewSettings(await loadInputs(), { profile: { creditsPerMinute: 3 } })).toMatchObject(
      {
        credits: await saveConversionRate(context, 3),
        day: { dailyTarget: 60, isTargetCapped: true },
      },
    );
  });
});

describe('breathwork at 23:56, after 3 minutes that day', () => {
  const loadOptions = async () => (await loadSnapshot(context)).breathworkOptions;

  beforeEach(async () => {
    ({ context } = await createFreeUser({ nowMs: new Date(2027, 0, 10, 23, 53).getTime() }));
    await completeBreathworkSession(context, 3);
  });

  test.each([
    [3, 48],
    [5, 60],
    [10, 90],
  ])('%d min previews and pays %d Credits', async (lengthMin, credits) => {
    expect(await loadOptions()).toContainEqual(expect.objectContaining({ lengthMin, credits }));
    expect(await completeBreathworkSession(context, lengthMin)).toBe(credits);
  });

  test('a session that ends tomorrow previews the target without the cap', async () => {
    await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 120 });
    expect((await loadOptions()).map((option) => option.credits)).toEqual([48, 120, 180]);
  });

  test('the options become outdated when one more length would end tomorrow', async () => {
    const options = await loadOptions();
    const isOutdated = () => areBreathworkOptionsOutdated(options, context.clock.getNowMs());
    expect(isOutdated()).toBe(false);
    advanceMinutes(context, 1);
    expect(isOutdated()).toBe(true);
  });
});

describe('a 3-minute session that starts at 23:58', () => {
  async function loadPreviewCredits() {
    const { clock } = context;
    advanceMinutes(context, 23 * 60 + 58 - getMinuteOfDay(clock.getNowMs()));
    const { breathworkOptions } = await loadSnapshot(context);
    return breathworkOptions.find(({ lengthMin }) => lengthMin === 3).credits;
  }

  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  test("uses tomorrow's baseline, which includes today", async () => {
    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      await openAfterDays(context, 1);
      await completeBreathworkSession(context, 5);
    }
    expect(await loadPreviewCredits()).toBe(12);
    expect(await completeBreathworkSession(context, 3)).toBe(12);
  });

  test('includes a rule that has paid today and pays again tomorrow', async () => {
    await saveTestRule(context, { sourceId: 'breathwork', threshold: 3 });
    await completeBreathworkSession(context, 3);
    expect(await loadPreviewCredits()).toBe(28 + 15);
    expect(await completeBreathworkSession(context, 3)).toBe(28 + 15);
  });
});

describe('loadSourcePotential', () => {
  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  test('sums the 7 dates before today at the share that Pro would give', async () => {
    for (let dayOffset = 0; dayOffset >= -14; dayOffset -= 1) addSteps(context, 7000, dayOffset);
    await readSteps();
    expect(await loadSourcePotential(context, 'steps')).toBe(7 * 30);
  });

  test('is null when those dates have no data', async () => {
    addSteps(context, 7000, -8);
    await readSteps();
    expect(await loadSourcePotential(context, 'steps')).toBeNull();
  });
});
