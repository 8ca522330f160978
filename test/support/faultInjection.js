import { openServiceContext } from '../../src/services/system/serviceContext';

const STEP_METHODS_BY_ADAPTER = {
  screenTime: [
    'getAccessStatus',
    'getEnforcementStatus',
    'isSelectionValid',
    'shield',
    'scheduleEnd',
    'unshield',
    'trackUsage',
    'usage',
    'updateShieldText',
    'clearAll',
  ],
  healthSource: ['getAccessStatus', 'readDaily', 'readDays', 'writeMindful'],
  billing: ['purchase', 'restore', 'getEntitlement'],
  notifier: ['schedule', 'scheduleDaily', 'cancel', 'cancelAll'],
  backgroundTask: ['register', 'unregister'],
  flagStore: ['getItem', 'setItem', 'removeItem', 'clear'],
  databaseFile: ['remove'],
};

/**
 * Returns adapters that call `onStep(name)` before each adapter call, SQL write and commit. When
 * `onStep` throws, that step rejects and has no effect.
 */
export function instrumentAdapters(adapters, onStep) {
  const instrumentedAdapters = { ...adapters };
  for (const [adapterName, methodNames] of Object.entries(STEP_METHODS_BY_ADAPTER)) {
    const adapter = adapters[adapterName];
    instrumentedAdapters[adapterName] = instrumentMethods(adapter, methodNames, (methodName) =>
      onStep(`${adapterName}.${methodName}`),
    );
  }
  instrumentedAdapters.databaseFile.open = async () =>
    instrumentConnection(await adapters.databaseFile.open(), onStep);
  return instrumentedAdapters;
}

/**
 * Runs `operation(context)` once per step that it takes, each time on a new `createUser()` and with
 * a fault at that step, then awaits `verify({ context, state, error })` with fault-free adapters.
 * A `failure` rejects that one step. A `kill` also rejects every later step, so the process has no
 * further effect. `isStep(name)` selects the steps.
 */
export async function verifyEachStep({
  fault,
  createUser,
  operation,
  verify,
  isStep = () => true,
}) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const user = await createUser();
    const stepNames = [];
    let isInjectionEnabled = false;
    const adapters = instrumentAdapters(user.context.adapters, (name) => {
      if (!isInjectionEnabled || !isStep(name)) return;
      const stepIndex = stepNames.push(name) - 1;
      const isFaulty = fault === 'kill' ? stepIndex >= faultIndex : stepIndex === faultIndex;
      if (isFaulty) throw new Error(`Injected ${fault} at ${name}`);
    });
    const faultyContext = await openServiceContext(adapters);
    isInjectionEnabled = true;
    const error = await operation(faultyContext).then(
      () => null,
      (reason) => reason,
    );

    if (faultIndex === stepNames.length) {
      // No step was left to fault, so this run shows that the operation works and has steps.
      expect(error).toBeNull();
      expect(stepNames).not.toEqual([]);
      return;
    }
    try {
      await verify({ ...user, error });
    } catch (cause) {
      const step = `step ${faultIndex} (${stepNames[faultIndex]})`;
      throw new Error(`After a ${fault} at ${step}: ${cause.message}`, { cause });
    }
  }
}

/** Returns a promise with its `resolve` function, to hold an adapter call open. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Makes every call of `adapter[methodName]` hang. Returns the spy. */
export function hangMethod(adapter, methodName) {
  return jest.spyOn(adapter, methodName).mockReturnValue(new Promise(() => {}));
}

/** Holds the next call of `adapter[methodName]`. It takes effect when the result is called. */
export function deferNextCall(adapter, methodName) {
  const method = adapter[methodName];
  const { promise, resolve } = createDeferred();
  jest
    .spyOn(adapter, methodName)
    .mockImplementationOnce((...args) => promise.then(() => method(...args)));
  return resolve;
}

/** Advances fake timers, and resolves to `pending`, `fulfilled` or the code of the rejection. */
export async function getOutcomeAfter(durationMs, promise) {
  let outcome = 'pending';
  promise.then(
    () => (outcome = 'fulfilled'),
    (error) => (outcome = error.code),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

/** Lets every pending operation of the fakes finish. Needs real timers. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function instrumentMethods(target, methodNames, onCall) {
  const instrumentedTarget = { ...target };
  for (const methodName of methodNames) {
    instrumentedTarget[methodName] = async (...args) => {
      onCall(methodName);
      return target[methodName](...args);
    };
  }
  return instrumentedTarget;
}

function instrumentConnection(connection, onStep) {
  return {
    ...instrumentMethods(connection, ['runAsync', 'execAsync'], () => onStep('database.write')),
    withTransactionAsync: (task) =>
      connection.withTransactionAsync(async () => {
        await task();
        onStep('database.commit');
      }),
  };
}
