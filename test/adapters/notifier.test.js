import * as notifications from 'expo-notifications';
import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';
import presenterModule from 'expo-notifications/build/NotificationPresenterModule';
import schedulerModule from 'expo-notifications/build/NotificationScheduler';

import { createNotifier } from '../../src/adapters/notifier';

// The library's own JavaScript runs in these tests. Only its native modules are replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  setNotificationChannelAsync: jest.fn(),
}));

const content = { title: 'Time is up', body: 'Your apps are locked again.' };
const notifier = createNotifier(notifications, { openSettings: jest.fn() });

beforeEach(() => {
  jest.clearAllMocks();
  permissionsModule.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([true, false])('hasPermission resolves to %s', async (granted) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue({ granted });
  expect(await notifier.hasPermission()).toBe(granted);
});

test.each([true, false])('requestPermission resolves to %s', async (granted) => {
  permissionsModule.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await notifier.requestPermission()).toBe(granted);
});

test('creates the Android channel before the prompt', async () => {
  await notifier.requestPermission();
  const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = permissionsModule.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

test('schedules on the channel that it created', async () => {
  await notifier.requestPermission();
  await notifier.scheduleDaily({ id: 'reminder', ...content, hour: 21 });
  const [channelId] = notifications.setNotificationChannelAsync.mock.lastCall;
  const [, , trigger] = schedulerModule.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.channelId).toBe(channelId);
});

test('schedule sets a date trigger under the given id', async () => {
  const at = Date.UTC(2027, 0, 10, 18, 30);
  await notifier.schedule({ id: 'unlockEnded', ...content, at });
  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'unlockEnded',
    content,
    expect.objectContaining({ type: 'date', timestamp: at }),
  );
});

test('schedule passes url in the data that a tap returns', async () => {
  const url = 'fairtime://unlock';
  await notifier.schedule({ id: 'unlockEnded', ...content, at: Date.UTC(2027, 0, 10), url });
  const [, scheduledContent] = schedulerModule.scheduleNotificationAsync.mock.lastCall;
  expect(scheduledContent.data).toEqual({ url });
});

test('scheduleDaily sets a daily trigger under the given id', async () => {
  await notifier.scheduleDaily({ id: 'reminder', ...content, hour: 21 });
  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'reminder',
    content,
    expect.objectContaining({ type: 'daily', hour: 21, minute: 0 }),
  );
});

test('cancel removes the notification with the given id', async () => {
  await notifier.cancel('reminder');
  expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});

test('cancelAll removes scheduled and delivered notifications', async () => {
  await notifier.cancelAll();
  expect(schedulerModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenterModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});
