import { HOUR_MS, SECOND_MS } from '../../src/domain/dates';
import { applyAdapterTimeouts } from '../../src/services/system/adapterTimeouts';
import { createDeferred, getOutcomeAfter, hangMethod } from '../support/faultInjection';
import { createTestDevice } from '../support/testDevice';

const PROMPT_NAMES = [
  'healthSource.requestAccess',
  'healthSource.requestBackgroundAccess',
  'notifier.requestPermission',
  'screenTime.pickApps',
  'screenTime.requestAccess',
];

let adapters;
let timedAdapters;
let onLateReply;

beforeEach(async () => {
  ({ adapters } = await createTestDevice());
  onLateReply = jest.fn();
  timedAdapters = applyAdapterTimeouts(adapters, onLateReply);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function startHungCall(name) {
  const [adapterName, methodName] = name.split('.');
  hangMethod(adapters[adapterName], methodName);
  return timedAdapters[adapterName][methodName]();
}

function listMethodNames() {
  const entries = Object.entries(adapters).filter(([name]) => !['clock', 'billing'].includes(name));
  return entries.flatMap(([adapterName, adapter]) =>
    Object.keys(adapter)
      .filter((key) => typeof adapter[key] === 'function')
      .map((key) => `${adapterName}.${key}`),
  );
}

test('every hung call times out within 30 seconds, except those that wait for the user', async () => {
  const pendingNames = [];
  for (const name of listMethodNames()) {
    const outcome = await getOutcomeAfter(30 * SECOND_MS, startHungCall(name));
    if (outcome !== 'TIMEOUT') pendingNames.push(name);
  }
  expect(pendingNames.sort()).toEqual(PROMPT_NAMES);
});

test.each(PROMPT_NAMES)('%s still waits after an hour', async (name) => {
  expect(await getOutcomeAfter(HOUR_MS, startHungCall(name))).toBe('pending');
});

test('a synchronous method returns its value', () => {
  expect(timedAdapters.healthSource.getSupportedKinds()).toContain('steps');
});

test('a reply after the timeout is reported with its arguments', async () => {
  const reply = createDeferred();
  jest.spyOn(adapters.notifier, 'cancel').mockReturnValue(reply.promise);
  await getOutcomeAfter(5 * SECOND_MS, timedAdapters.notifier.cancel('reminder'));
  reply.resolve();
  await jest.advanceTimersByTimeAsync(0);
  expect(onLateReply).toHaveBeenCalledWith({ name: 'notifier.cancel', args: ['reminder'] });
});

test('a reply before the timeout is not reported', async () => {
  await getOutcomeAfter(HOUR_MS, timedAdapters.notifier.cancel('reminder'));
  expect(onLateReply).not.toHaveBeenCalled();
});
