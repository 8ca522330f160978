import { BackgroundTaskResult } from 'expo-background-task';
import nativeModule from 'expo-background-task/build/ExpoBackgroundTaskModule';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from '../../src/adapters/backgroundTask';

// The JavaScript of expo-background-task runs in these tests, over a simulated task registry.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: (name) => mockExecutorsByName.has(name),
  isTaskRegisteredAsync: jest.fn(),
}));

const STATUS_AVAILABLE = 2;
const mockExecutorsByName = new Map();
const optionsByName = new Map();

beforeEach(() => {
  mockExecutorsByName.clear();
  optionsByName.clear();
  defineTask.mockImplementation((name, executor) => mockExecutorsByName.set(name, executor));
  isTaskRegisteredAsync.mockImplementation(async (name) => optionsByName.has(name));
  Object.assign(nativeModule, {
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: jest.fn(async (name, options) => optionsByName.set(name, options)),
    unregisterTaskAsync: jest.fn(async (name) => optionsByName.delete(name)),
  });
});

function registerTask(task = async () => {}) {
  defineBackgroundTask(task);
  return backgroundTask.register();
}

function runRegisteredTask() {
  const [name] = optionsByName.keys();
  return mockExecutorsByName.get(name)();
}

test('asks for a run at most every 15 minutes', async () => {
  await registerTask();
  expect([...optionsByName.values()]).toEqual([{ minimumInterval: 15 }]);
});

test('registering again does not restart the interval', async () => {
  await registerTask();
  await backgroundTask.register();
  expect(nativeModule.registerTaskAsync).toHaveBeenCalledTimes(1);
});

test('unregister removes the task', async () => {
  await registerTask();
  await backgroundTask.unregister();
  expect(optionsByName.size).toBe(0);
});

test('unregister does nothing without a registration', async () => {
  await backgroundTask.unregister();
  expect(nativeModule.unregisterTaskAsync).not.toHaveBeenCalled();
});

test('reports success for a task that resolves', async () => {
  await registerTask(async () => {});
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
});

test('reports failure for a task that rejects', async () => {
  await registerTask(() => Promise.reject(new Error('Read failed')));
  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});
