import { createStore } from '../utils/store';

/**
 * Implements `pickApps` and `pickerRequests` of `screenTime`. The navigator observes the store and
 * shows its `request`, `{ token, purpose }`, until `finishRequest` receives a token or `null`.
 */
export function createPickerRequests() {
  const store = createStore({ request: null });
  let resolveRequest = null;

  function pickApps({ token, purpose }) {
    finishRequest(null);
    return new Promise((resolve) => {
      resolveRequest = resolve;
      store.update({ request: { token, purpose } });
    });
  }

  function finishRequest(token) {
    resolveRequest?.(token);
    resolveRequest = null;
    store.update({ request: null });
  }

  return { pickApps, pickerRequests: { ...store, finishRequest } };
}
