import { QueryObserver } from '@tanstack/query-core';

import { HOUR_MS } from '../../src/domain/dates';
import { getProfile, updateProfile } from '../../src/models/profileModel';
import { fetchSnapshot, isSnapshotOutdated } from '../../src/services/system/snapshotService';
import { createDeferred, flushPromises } from '../support/faultInjection';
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

test('a change during the first load of a query reloads it', async () => {
  const reply = createDeferred();
  const observer = new QueryObserver(context.queryCache.client, {
    queryKey: ['target'],
    meta: { topics: ['profile'] },
    gcTime: Infinity,
    async queryFn() {
      const profile = await context.database.read(getProfile);
      await reply.promise;
      return profile.dailyUnlockTargetMin;
    },
  });
  observer.subscribe(() => {});
  await context.database.write((connection) =>
    updateProfile(connection, { dailyUnlockTargetMin: 5 }),
  );
  await context.queryCache.flushChanges();
  reply.resolve();
  await flushPromises();
  expect(observer.getCurrentResult().data).toBe(5);
});

test('a change of time zone outdates the snapshot', async () => {
  const snapshot = await fetchSnapshot(context);
  context.clock.setUtcOffset(snapshot.formats.utcOffsetMs + HOUR_MS);
  expect(isSnapshotOutdated(context, snapshot)).toBe(true);
});
