import { act, fireEvent, render, screen } from '@testing-library/react-native';

// This import replaces the library's native module, so it precedes the views'.
import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';
import { createActivityViews } from '../../src/components/picker/activityViews';
import { TRIAL_DURATION_MS } from '../../src/components/picker/useActivityDraft';
import { ServiceContext } from '../../src/context/ServiceContext';
import { createToken, encodeSelection } from './support/simulatedSelections';
import { startUnlock } from './support/startUnlock';

// Clips is locked, and Fairtime is in Productivity.

const savedToken = createToken('Clips');
const withFeedToken = createToken('Clips', 'Feed');
const withCategoryToken = encodeSelection({
  apps: ['Clips', 'Feed'],
  categories: ['Productivity'],
});
const { PickerView } = createActivityViews(deviceActivity);
let iphone;
let onDone;

function openPicker(purpose = 'lock') {
  render(
    <ServiceContext value={{ context: { screenTime: iphone.screenTime } }}>
      <PickerView token={savedToken} purpose={purpose} onDone={onDone} onCancel={() => {}} />
    </ServiceContext>,
  );
}

const getList = () => screen.getByTestId('activityList');
const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));
const passTrial = () => act(() => jest.advanceTimersByTime(TRIAL_DURATION_MS));
const selectInList = (familyActivitySelection) =>
  fireEvent(getList(), 'selectionChange', { nativeEvent: { familyActivitySelection } });

function undoFromShield() {
  iphone.system.pressShieldButton();
  passTrial();
}

beforeEach(async () => {
  iphone = createSimulatedIphone(Date.parse('2027-01-10T12:00:00-05:00'));
  iphone.system.categoryByApp = { Fairtime: 'Productivity' };
  await iphone.screenTime.shield(savedToken);
  onDone = jest.fn();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['through its category', withCategoryToken],
  ['by name', createToken('Clips', 'Feed', 'Fairtime')],
])('a draft that includes Fairtime %s', (_, token) => {
  beforeEach(() => {
    openPicker();
    selectInList(withFeedToken);
    passTrial();
    selectInList(token);
    passTrial();
  });

  test('covers the picker, so Done is out of reach', () => {
    expect(iphone.isShielded('Fairtime')).toBe(true);
  });

  test("is lifted by the shield's button, with no JavaScript running", () => {
    iphone.system.pressShieldButton();
    expect(iphone.isShielded('Fairtime')).toBe(false);
  });

  test('leaves the saved apps locked', () => {
    undoFromShield();
    expect(iphone.isShielded('Clips')).toBe(true);
  });

  test('gives way to the previous draft in the list', () => {
    undoFromShield();
    expect(getList()).toHaveProp('familyActivitySelection', withFeedToken);
  });

  test('is refused with the reason', () => {
    undoFromShield();
    expect(screen.getByText(/Fairtime can’t lock itself/)).toBeOnTheScreen();
  });

  test('is not what Done returns afterwards', () => {
    undoFromShield();
    passTrial();
    pressDone();
    expect(onDone.mock.calls).toEqual([[withFeedToken]]);
  });

  test('is not accepted by a Done that precedes the next poll', () => {
    iphone.system.pressShieldButton();
    pressDone();
    expect(onDone).not.toHaveBeenCalled();
  });
});

test('a change made before the shield appeared is not restored', () => {
  openPicker();
  selectInList(createToken('Clips', 'Fairtime'));
  selectInList(createToken('Clips', 'Fairtime', 'Feed'));
  undoFromShield();
  expect(getList()).toHaveProp('familyActivitySelection', savedToken);
});

test('Done is unavailable until the shield has had time to appear', () => {
  openPicker();
  selectInList(withFeedToken);
  act(() => jest.advanceTimersByTime(TRIAL_DURATION_MS - 1));
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

test('each change starts the wait again', () => {
  openPicker();
  selectInList(withFeedToken);
  passTrial();
  selectInList(withCategoryToken);
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

test.each([
  ['removes apps', 'lock', null],
  ['adds only a website', 'lock', encodeSelection({ apps: ['Clips'], webDomains: ['a'] })],
  ['is for earning', 'earn', withFeedToken],
])('a draft that %s needs no wait', (_, purpose, token) => {
  openPicker(purpose);
  selectInList(token);
  pressDone();
  expect(onDone).toHaveBeenCalled();
});

test('closing the picker ends the trial', () => {
  openPicker();
  selectInList(withFeedToken);
  screen.unmount();
  expect(iphone.isShielded('Feed')).toBe(false);
});

test('a trial leaves the apps of a paid unlock open', async () => {
  await startUnlock(iphone, 30);
  openPicker();
  selectInList(withFeedToken);
  expect(iphone.isShielded('Clips')).toBe(false);
});
