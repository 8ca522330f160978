import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';
import { createToken, listNames } from './support/simulatedSelections';

// The adapter's tests are only as strict as the simulation, so these check that it rejects misuse.

const token = createToken('Clips');
let iphone;

beforeEach(() => {
  iphone = createSimulatedIphone(Date.parse('2027-01-10T12:00:00-05:00'));
});

function startMonitor(activityName, { minutes = 30, events = [] } = {}) {
  const schedule = {
    intervalStart: { hour: 12, minute: 0, second: 0 },
    intervalEnd: { hour: 12, minute: minutes, second: 0 },
  };
  return deviceActivity.startMonitoring(activityName, schedule, events);
}

test('rejects an interval under 15 minutes', async () => {
  await expect(startMonitor('short', { minutes: 14 })).rejects.toThrow('intervalTooShort');
});

test('rejects a 21st activity', async () => {
  await Promise.all(listNames('activity', 20).map((name) => startMonitor(`(${name})`)));
  await expect(startMonitor('extra')).rejects.toThrow('excessiveActivities');
});

test('rejects a name with an underscore', async () => {
  await expect(startMonitor('deep_work')).rejects.toThrow('underscore');
});

test('rejects a name that is a prefix of another', async () => {
  await startMonitor('unlock10');
  await expect(startMonitor('unlock1')).rejects.toThrow('prefix');
});

test('rejects duplicate event names', async () => {
  const event = { eventName: 'used', familyActivitySelection: token, threshold: { minute: 1 } };
  await expect(startMonitor('usage', { events: [event, event] })).rejects.toThrow('duplicate');
});

test('rejects null in an action', () => {
  const actions = [{ type: 'blockSelection', shieldId: null }];
  expect(() =>
    deviceActivity.configureActions({ activityName: 'a', callbackName: 'intervalDidEnd', actions }),
  ).toThrow('is null');
});

test('fires intervalDidEnd when a running activity stops', async () => {
  await startMonitor('unlock');
  deviceActivity.stopMonitoring(['unlock']);
  const callbackNames = deviceActivity.getEvents('unlock').map((event) => event.callbackName);
  expect(callbackNames).toContain('intervalDidEnd');
});

test('stops every activity for an empty list', async () => {
  await startMonitor('unlock');
  deviceActivity.stopMonitoring([]);
  expect(deviceActivity.getActivities()).toEqual([]);
});

test('adds to the blocklist', () => {
  deviceActivity.blockSelection({ activitySelectionToken: token });
  deviceActivity.blockSelection({ activitySelectionToken: createToken('Feed') });
  expect(iphone.system.shieldedSelection.apps).toEqual(['Clips', 'Feed']);
});
