import { getProfile, updateProfile } from '../../src/models/profileModel';
import { fetchSnapshot } from '../../src/services/system/snapshotService';
import { flushPromises } from '../support/faultInjection';
import { addCredits } from '../support/userActions';
import { createFreeUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createFreeUser());
});

test('a database operation inside another rejects', async () => {
  const nestedWrite = context.database.write(async (connection) => {
    await getProfile(connection);
    await context.database.read(getProfile);
  });
  await expect(nestedWrite).rejects.toThrow('started inside another');
});

test('a commit that changes no row keeps the snapshot', async () => {
  await fetchSnapshot(context);
  const readCached = jest.spyOn(context.database, 'readCached');
  await context.database.write(getProfile);
  await fetchSnapshot(context);
  expect(readCached).not.toHaveBeenCalled();
});

test('the snapshot follows a sum that a trigger maintains', async () => {
  await fetchSnapshot(context);
  await addCredits(context, 5);
  expect((await fetchSnapshot(context)).balance).toBe(15);
});

test('a write that rolls back leaves the snapshot as it was', async () => {
  const failingWrite = context.database.write(async (connection) => {
    await updateProfile(connection, { dailyUnlockTargetMin: 5 });
    throw new Error('Injected failure');
  });
  await expect(failingWrite).rejects.toThrow('Injected failure');
  expect((await fetchSnapshot(context)).profile.dailyUnlockTargetMin).toBe(60);
});

test('a change reaches the shield text without a screen', async () => {
  await addCredits(context, 30);
  await flushPromises();
  await flushPromises();
  expect(state.screenTime.shieldMessage).toContain('40 Credits');
});
