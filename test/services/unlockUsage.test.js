import { SECOND_MS } from '../../src/domain/dates';
import { listUnlocks, listUnlockTotals } from '../../src/models/unlockUsageModel';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { addCredits, advanceMinutes, buyUnlock } from '../support/userActions';
import { createFreeUser } from '../support/users';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

let context;

beforeEach(async () => {
  ({ context } = await createFreeUser({ nowMs: new Date(2027, 0, 10, 23).getTime() }));
  await addCredits(context, 200);
});

const readModel = (query, argument) =>
  context.database.read((connection) => query(connection, argument));

async function loadUnlockMinutes(date = SUNDAY) {
  return (await readModel(listUnlocks, date)).map((unlock) => unlock.minutes);
}

test('each unlock is listed with the minutes bought', async () => {
  await buyUnlock(context, 10);
  advanceMinutes(context, 10);
  await buyUnlock(context, 5);
  expect(await readModel(listUnlocks, SUNDAY)).toEqual([
    { minutes: 10, isEmergency: false },
    { minutes: 5, isEmergency: false },
  ]);
});

test('an extension adds to its unlock', async () => {
  await buyUnlock(context, 10);
  await buyUnlock(context, 5);
  expect(await loadUnlockMinutes()).toEqual([15]);
});

test('a cancellation after 2 min 10 s of 30 min counts 3 minutes', async () => {
  await buyUnlock(context, 30);
  context.clock.advance(130 * SECOND_MS);
  await cancelUnlock(context);
  expect(await loadUnlockMinutes()).toEqual([3]);
});

test('a refunded purchase is not an unlock', async () => {
  jest.spyOn(context.screenTime, 'unshield').mockRejectedValueOnce(new Error('unshield failed'));
  await expect(buyUnlock(context, 30)).rejects.toMatchObject({ code: 'UNLOCK_REFUNDED' });
  expect(await loadUnlockMinutes()).toEqual([]);
});

describe('90 minutes bought at 23:00 and extended by 15 at 00:10', () => {
  beforeEach(async () => {
    await buyUnlock(context, 90);
    advanceMinutes(context, 70);
    await buyUnlock(context, 15);
  });

  test('count on the dates bought, as one unlock', async () => {
    const ranges = [MONDAY, SUNDAY, '2027-01-09'].map((date) => ({ fromDate: date, toDate: date }));
    expect(await readModel(listUnlockTotals, ranges)).toEqual([
      { minutes: 15, unlockCount: 0 },
      { minutes: 90, unlockCount: 1 },
      { minutes: 0, unlockCount: 0 },
    ]);
  });

  test('lose the latest minutes first on a cancellation', async () => {
    await cancelUnlock(context);
    const ranges = [SUNDAY, MONDAY].map((date) => ({ fromDate: date, toDate: date }));
    expect(await readModel(listUnlockTotals, ranges)).toMatchObject([
      { minutes: 70 },
      { minutes: 0 },
    ]);
  });
});
