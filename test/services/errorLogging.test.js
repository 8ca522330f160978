import { SECOND_MS } from '../../src/domain/dates';
import { reconcileShield } from '../../src/services/unlock/shieldService';
import { settleAll } from '../../src/utils/async';
import { createDeferred, getOutcomeAfter } from '../support/faultInjection';
import { createFreeUser } from '../support/users';

let context;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  ({ context } = await createFreeUser());
});

afterEach(() => jest.useRealTimers());

async function readLog() {
  return (await context.logger.listEntries()).map(({ message }) => message).join('\n');
}

test('a failure beside the first one is logged with it', async () => {
  const failures = ['shield failed', 'write failed'].map((text) => Promise.reject(new Error(text)));
  await settleAll(failures).catch((error) => context.logger.logError('test', error));
  expect(await readLog()).toBe('Error: shield failed\nError: write failed');
});

test('a call that fails after its timeout is logged', async () => {
  const reply = createDeferred();
  jest.spyOn(context.screenTime, 'shield').mockReturnValueOnce(reply.promise);
  await getOutcomeAfter(5 * SECOND_MS, reconcileShield(context));
  reply.resolve(Promise.reject(new Error('Service not bound')));
  await jest.advanceTimersByTimeAsync(0);
  expect(await readLog()).toContain('Service not bound');
});
