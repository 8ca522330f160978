// Importing this module gives a test file fake timers, and fails a test that logs to the console.

import { cleanupAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { APP_LIST_VIEWS } from '../../../src/components/picker/appListViews';
import { openServiceContext } from '../../../src/services/system/serviceContext';
import { createTestDevice } from '../testDevice';
import { finishTransitions, installSystemEvents } from './systemEvents';

const CONSOLE_METHODS = ['error', 'warn'];

beforeEach(() => {
  // The services run on promises, so only the timers are faked.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  CONSOLE_METHODS.forEach((method) => jest.spyOn(console, method));
  installSystemEvents();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  const loggedCalls = CONSOLE_METHODS.flatMap((method) => console[method].mock.calls);
  CONSOLE_METHODS.forEach((method) => console[method].mockRestore());
  expect(loggedCalls).toEqual([]);
});

/** Returns a test device after running each `seed(context, device)`. */
export async function createSeededDevice(...seeds) {
  const device = await createTestDevice();
  for (const seed of seeds) await seed(await openServiceContext(device.adapters), device);
  return device;
}

/**
 * Starts the app as a new process, optionally from the link `launchUrl`. A copy of the adapters gets
 * a service context of its own.
 */
export async function renderApp({ adapters }, launchUrl = null) {
  const links = { ...adapters.links, getInitialURL: async () => launchUrl };
  await renderAsync(<App adapters={{ ...adapters, links }} pickerViews={APP_LIST_VIEWS} />);
  await finishTransitions();
}

/** Seeds a new device and starts the app on it. Resolves to the device. */
export async function launchApp(...seeds) {
  const device = await createSeededDevice(...seeds);
  await renderApp(device);
  return device;
}

export function killApp() {
  return screen.unmountAsync();
}

export async function restartApp(device) {
  await killApp();
  await renderApp(device);
}
