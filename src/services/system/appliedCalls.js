// The calls with which `syncSystemState` sets system state. Calls with the same key replace each
// other's effect.
const KEY_GETTERS_BY_CALL_NAME = {
  'backgroundTask.register': () => 'backgroundTask',
  'backgroundTask.unregister': () => 'backgroundTask',
  'healthSource.setBackgroundKinds': () => 'backgroundKinds',
  'notifier.cancel': (id) => `notification:${id}`,
  'notifier.schedule': ({ id }) => `notification:${id}`,
  'notifier.scheduleDaily': ({ id }) => `notification:${id}`,
  'screenTime.setBackgroundRefresh': () => 'backgroundRefresh',
  'screenTime.setUnlockNotices': () => 'unlockNotices',
  'screenTime.updateShieldText': () => 'shieldText',
};

/** Remembers the last call that took effect for each key, so that a repetition can be skipped. */
export function createAppliedCalls() {
  const callsByKey = new Map();
  const getKey = ({ name, args }) => KEY_GETTERS_BY_CALL_NAME[name]?.(...args);

  async function applyCall(call, method) {
    const key = getKey(call);
    const serializedCall = JSON.stringify(call);
    if (callsByKey.get(key) === serializedCall) return;
    callsByKey.set(key, serializedCall);
    try {
      await method(...call.args);
    } catch (error) {
      callsByKey.delete(key);
      throw error;
    }
  }

  return {
    /** Returns `context` with adapters that skip a repeated call, and every call if `isPaused()`. */
    wrapContext(context, isPaused) {
      const wrappedContext = { ...context };
      for (const name of Object.keys(KEY_GETTERS_BY_CALL_NAME)) {
        const [adapterName, methodName] = name.split('.');
        const method = (...args) => context[adapterName][methodName](...args);
        wrappedContext[adapterName] = {
          ...wrappedContext[adapterName],
          [methodName]: async (...args) => isPaused() || applyCall({ name, args }, method),
        };
      }
      return wrappedContext;
    },

    /** Records a `call` that took effect after its timeout. Returns whether it has a key. */
    recordCall(call) {
      const key = getKey(call);
      if (key) callsByKey.set(key, JSON.stringify(call));
      return Boolean(key);
    },

    clear: () => callsByKey.clear(),
  };
}
