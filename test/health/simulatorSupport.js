/** Returns `library` with every function counting its calls in `state.callCount`. */
export function countCalls(library, state) {
  return Object.fromEntries(
    Object.entries(library).map(([name, libraryFunction]) => [
      name,
      (...callArguments) => {
        state.callCount += 1;
        return libraryFunction(...callArguments);
      },
    ]),
  );
}

/** Simulates a native call that never returns. */
export function waitForever() {
  return new Promise(() => {});
}
