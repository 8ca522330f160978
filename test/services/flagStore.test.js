import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createLogger } from '../../src/adapters/logger';
import { loadDiagnostics } from '../../src/services/system/diagnosticsService';
import { FLAG_READ_TIMEOUT_MS } from '../../src/services/system/flagService';
import { loadOnboardingStepIndex } from '../../src/services/system/onboardingService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { loadDraftToken } from '../../src/services/unlock/blockSetService';
import { getOutcomeAfter, hangMethod } from '../support/faultInjection';
import { createTestDevice } from '../support/testDevice';
import { restartProcess } from '../support/userActions';
import { createFreeUser } from '../support/users';

const VERSION_1_BYTES = readFileSync(path.join(__dirname, '../fixtures/version1.sqlite'));

const isOnboarded = async (context) => (await loadSnapshot(context)).profile.onboardingDone;

describe('with the flag store hung, and the log in it', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await createTestDevice());
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    for (const methodName of ['getItem', 'setItem', 'removeItem', 'clear']) {
      hangMethod(adapters.flagStore, methodName);
    }
    adapters.logger = createLogger({ storage: adapters.flagStore, clock: adapters.clock });
  });

  afterEach(() => jest.useRealTimers());

  test('the first launch is not delayed', async () => {
    expect(await getOutcomeAfter(0, openServiceContext(adapters))).toBe('fulfilled');
  });

  test('a deletion is not delayed', async () => {
    const context = await openServiceContext(adapters);
    expect(await getOutcomeAfter(0, deleteAllData(context))).toBe('fulfilled');
  });

  test('Diagnostics lists the errors of this run', async () => {
    const context = await openServiceContext(adapters);
    context.logger.logError('lock', new Error('shield failed'));
    const diagnosticsPromise = loadDiagnostics(context);
    await jest.advanceTimersByTimeAsync(100);
    expect((await diagnosticsPromise).logEntries).toMatchObject([{ scope: 'lock' }]);
  });

  test.each([loadOnboardingStepIndex, loadDraftToken])(
    '%p falls back to its default',
    async (load) => {
      const context = await openServiceContext(adapters);
      expect(await getOutcomeAfter(FLAG_READ_TIMEOUT_MS, load(context))).toBe('fulfilled');
    },
  );
});

describe("version 1's deletionPending flag", () => {
  test('erases a version 1 database at the upgrade', async () => {
    const { adapters } = await createTestDevice({ databaseBytes: VERSION_1_BYTES });
    await adapters.flagStore.setItem('deletionPending', 'true');
    expect(await isOnboarded(await openServiceContext(adapters))).toBe(false);
  });

  test('keeps the data when it is unreadable', async () => {
    const { adapters } = await createTestDevice({ databaseBytes: VERSION_1_BYTES });
    jest.spyOn(adapters.flagStore, 'getItem').mockRejectedValue(new Error('getItem failed'));
    expect(await isOnboarded(await openServiceContext(adapters))).toBe(true);
  });

  test('does not erase a newer database', async () => {
    const { context } = await createFreeUser();
    await context.flagStore.setItem('deletionPending', 'true');
    expect(await isOnboarded(await restartProcess(context))).toBe(true);
  });
});
