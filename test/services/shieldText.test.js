import { describeShieldText } from '../../src/locales/describeShield';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockedPeriod, setDailyLimit } from '../../src/services/unlock/limitService';
import { passTimeUntil } from '../../dev/scenarios/passTime';
import { enableLimits } from '../support/limits';
import { NIGHT, WORK } from '../support/unlockPolicy';
import { addCredits, buyUnlock } from '../support/userActions';
import { createFreeUser } from '../support/users';

async function loadShieldText(context) {
  return describeShieldText(await loadSnapshot(context)).replace(/\s/g, ' ');
}

test('without limits, it says what the balance buys', async () => {
  const { context } = await createFreeUser();
  expect(await loadShieldText(context)).toBe('You have 10 Credits, enough for 10 min.');
});

test('it does not name an empty balance, which the next daily credits would make untrue', async () => {
  const { context } = await createFreeUser();
  await buyUnlock(context, 10);
  expect(await loadShieldText(context)).toBe(
    'Each day starts with 10 Credits, and activity earns more.',
  );
});

test('with limits, it names them instead of what the balance buys', async () => {
  const { context } = await createFreeUser();
  await enableLimits(context);
  expect(await loadShieldText(context)).toBe(
    'You have 200 Credits. Your daily limit is 1 h. Quiet hours are 11:00 PM to 7:00 AM, every day.',
  );
});

test('it is the same before and during a blocked period', async () => {
  const { context } = await createFreeUser();
  await enableLimits(context);
  const textBefore = await loadShieldText(context);
  passTimeUntil(context.clock, 23, 30);
  expect(await loadShieldText(context)).toBe(textBefore);
});

test.each([
  [35, 'Your daily limit is 1 h, with 25 min left for Jan 10.'],
  [60, 'You reached your 1 h limit for Jan 10. It resets each midnight.'],
])('after %d min, it names the date to which the count applies', async (minutes, expected) => {
  const { context } = await createFreeUser();
  await addCredits(context, 100);
  await setDailyLimit(context, 60);
  await buyUnlock(context, minutes);
  expect(await loadShieldText(context)).toContain(expected);
});

test('it summarizes more than two periods', async () => {
  const { context } = await createFreeUser();
  for (const period of [NIGHT, WORK, { ...WORK, id: 'weekend', weekdays: [6] }]) {
    await saveBlockedPeriod(context, period);
  }
  expect(await loadShieldText(context)).toBe(
    'You have 10 Credits. No time can be bought in your quiet hours.',
  );
});
