import { replaceEqualDeep } from '@tanstack/query-core';

/**
 * An observable object, in the shape that React's `useSyncExternalStore` expects. An update that
 * changes no value notifies no listener.
 */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    update(changes) {
      const nextState = replaceEqualDeep(state, { ...state, ...changes });
      if (nextState === state) return;
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
