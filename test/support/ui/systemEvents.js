// What the operating system does to the app: time, visibility, links and the back button.

import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { SECOND_MS } from '../../../src/domain/dates';

const TRANSITION_MS = 100;

const appStateListeners = new Set();
const backListeners = new Set();

export function installSystemEvents() {
  AppState.currentState = 'active';
  AppState.addEventListener = createSubscriber(appStateListeners);
  BackHandler.addEventListener = createSubscriber(backListeners);
}

function createSubscriber(listeners) {
  return (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** Runs the app's timers without moving the device's clock. */
export function advanceTimers(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Lets a screen close, and then the screen that its closing uncovers or opens. */
export async function finishTransitions() {
  await advanceTimers(TRANSITION_MS);
  await advanceTimers(TRANSITION_MS);
}

/** Moves the device's clock, then runs the app's timers for long enough to notice. */
export async function advanceClock(device, durationMs) {
  device.adapters.clock.advance(durationMs);
  await advanceTimers(SECOND_MS);
  // What the app then writes reaches the screen in the next timer tick.
  await advanceTimers(0);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Sends the app to the background, runs `action`, and returns to the app. */
export async function cycleAppState(action) {
  await setAppState('background');
  action?.();
  await setAppState('active');
  await finishTransitions();
}

export async function openLink(device, url) {
  await act(async () => device.adapters.links.emit(url));
  await finishTransitions();
}

/** Presses Android's back button. Resolves to `false` if Android would close the app. */
export async function pressSystemBack() {
  const isHandled = await act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  );
  await finishTransitions();
  return isHandled;
}
