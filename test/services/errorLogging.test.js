import { SECOND_MS } from '../../src/domain/dates';
import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { reconcileShield } from '../../src/services/unlock/shieldService';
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

test('a step that fails beside another is logged too', async () => {
  jest.spyOn(context.screenTime, 'shield').mockRejectedValue(new Error('shield failed'));
  jest.spyOn(context.database, 'write').mockRejectedValue(new Error('write failed'));
  await expect(runBackgroundRefresh(context.adapters)).rejects.toThrow('Reconciliation failed');
  expect(await readLog()).toContain('write failed');
});

test('a call that fails after its timeout is logged', async () => {
  const reply = createDeferred();
  jest.spyOn(context.screenTime, 'shield').mockReturnValueOnce(reply.promise);
  await getOutcomeAfter(5 * SECOND_MS, reconcileShield(context));
  reply.resolve(Promise.reject(new Error('Service not bound')));
  await jest.advanceTimersByTimeAsync(0);
  expect(await readLog()).toContain('Service not bound');
});
