import { createDeviceState, createFakeAdapters } from '../../dev/fakes/fakeDevice';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSqlJsDatabaseFile } from './sqlJsDatabaseFile';

/**
 * Returns a simulated phone: the fakes' `state`, and `adapters` over it with a clock that moves
 * only on request. The default time is Sunday, 10 January 2027 at 09:00.
 */
export async function createTestDevice({
  nowMs = new Date(2027, 0, 10, 9).getTime(),
  databaseBytes,
} = {}) {
  const state = createDeviceState(nowMs);
  const adapters = {
    ...createFakeAdapters(state),
    databaseFile: await createSqlJsDatabaseFile(databaseBytes),
    flagStore: createFakeStorage(),
  };
  return { state, adapters };
}
