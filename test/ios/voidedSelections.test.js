import { createSimulatedIphone } from './support/simulatedIphone';
import { AUTHORIZATION_STATUS } from './support/simulatedScreenTimeSystem';
import { createToken } from './support/simulatedSelections';
import { startUnlock } from './support/startUnlock';

const lockToken = createToken('Clips');
const booksToken = createToken('Books');
let iphone;
let screenTime;

const trackReading = (token = booksToken) =>
  screenTime.trackUsage([{ sourceId: 'reading', token }]);

function turnAccessOffAndOn() {
  iphone.revokeAccess();
  iphone.grantAccess();
}

async function readPickerDraft(token) {
  const { subscribe, getState } = screenTime.pickerRequests;
  const isShown = new Promise(subscribe);
  screenTime.pickApps({ token, purpose: 'lock' });
  await isShown;
  return getState().request.token;
}

beforeEach(() => {
  iphone = createSimulatedIphone(Date.parse('2027-01-10T12:00:00-05:00'));
  screenTime = iphone.screenTime;
});

describe.each([
  ['with the shield up', () => screenTime.shield(lockToken)],
  ['during an unlock', () => startUnlock(iphone, 30)],
  ['with only app time tracked', () => trackReading()],
])('%s', (_, setUpDevice) => {
  beforeEach(setUpDevice);

  test('a selection stays valid across a relaunch', async () => {
    iphone.advanceMinutes(60);
    expect(await iphone.restartAdapter().isSelectionValid(lockToken)).toBe(true);
  });

  test('turning access off and on voids a selection', async () => {
    turnAccessOffAndOn();
    expect(await iphone.restartAdapter().isSelectionValid(lockToken)).toBe(false);
  });
});

describe('after access was turned off and on', () => {
  beforeEach(async () => {
    await screenTime.shield(lockToken);
    await trackReading();
    iphone.runApp('Books', 10);
    turnAccessOffAndOn();
  });

  test('shielding the voided selection does not make it valid', async () => {
    await screenTime.shield(lockToken);
    expect(await screenTime.isSelectionValid(lockToken)).toBe(false);
  });

  test('a selection chosen again is valid', async () => {
    expect(await screenTime.isSelectionValid(await iphone.pickApps('Clips'))).toBe(true);
  });

  test('a selection chosen again locks its apps', async () => {
    await screenTime.shield(await iphone.pickApps('Clips'));
    expect(iphone.isShielded('Clips')).toBe(true);
  });

  test('the other selections stay voided until each is chosen again', async () => {
    await screenTime.shield(await iphone.pickApps('Clips'));
    expect(await screenTime.isSelectionValid(booksToken)).toBe(false);
  });

  test('a second revocation voids the new selection', async () => {
    const token = await iphone.pickApps('Clips');
    await screenTime.shield(token);
    turnAccessOffAndOn();
    expect(await screenTime.isSelectionValid(token)).toBe(false);
  });

  test('the picker starts empty', async () => {
    expect(await readPickerDraft(lockToken)).toBeNull();
  });

  test('a voided selection is not monitored', async () => {
    await trackReading();
    expect(iphone.system.center.listNames()).toEqual([]);
  });

  test('the minutes from before the revocation still count', async () => {
    await trackReading();
    expect(await screenTime.usage(booksToken, '2027-01-10')).toBe(10);
  });

  test('a voided selection has no data on the next day', async () => {
    iphone.advanceMinutes(24 * 60);
    expect(await screenTime.usage(booksToken, '2027-01-11')).toBeNull();
  });

  test('part of a valid selection is valid', async () => {
    const token = await iphone.pickApps('Books', 'News');
    const remainder = await screenTime.subtractSelection(token, iphone.createToken('News'));
    expect(await screenTime.isSelectionValid(remainder)).toBe(true);
  });

  test('part of a voided selection is voided', async () => {
    const remainder = await screenTime.subtractSelection(createToken('Books', 'News'), booksToken);
    expect(await screenTime.isSelectionValid(remainder)).toBe(false);
  });
});

test('the picker starts from a valid selection', async () => {
  await screenTime.shield(lockToken);
  expect(await readPickerDraft(lockToken)).toBe(lockToken);
});

test('a denied status voids a selection even while iOS still lists its monitor', async () => {
  await trackReading();
  iphone.system.authorizationStatus = AUTHORIZATION_STATUS.denied;
  expect(await screenTime.isSelectionValid(booksToken)).toBe(false);
});

test('stopping the last monitor voids nothing', async () => {
  await trackReading();
  await screenTime.trackUsage([]);
  expect(await screenTime.isSelectionValid(booksToken)).toBe(true);
});

test('monitors that iOS dropped under an intact shield void nothing', async () => {
  await screenTime.shield(lockToken);
  await trackReading();
  iphone.system.center.removeAll();
  expect(await screenTime.isSelectionValid(booksToken)).toBe(true);
});

test('an empty list of monitors voids nothing before the status has loaded', async () => {
  await trackReading();
  iphone.system.center.removeAll();
  iphone.system.authorizationStatus = AUTHORIZATION_STATUS.notDetermined;
  jest.useFakeTimers();
  const isValid = screenTime.isSelectionValid(booksToken);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await isValid).toBe(true);
});
