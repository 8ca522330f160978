import { fireEvent, render, screen } from '@testing-library/react-native';

// This import replaces the library's native module, so it precedes the views'.
import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';
import { createActivityViews } from '../../src/components/picker/activityViews';
import { ServiceContext } from '../../src/context/ServiceContext';
import { createToken, encodeSelection, listNames } from './support/simulatedSelections';

const savedToken = createToken('Clips');
const { PickerView, SelectionIcons } = createActivityViews({
  DeviceActivitySelectionView: deviceActivity.DeviceActivitySelectionView,
  SelectionIconsView: 'SelectionIconsView',
});
let screenTime;
let pickedToken;

beforeEach(() => {
  screenTime = createSimulatedIphone(Date.now()).screenTime;
});

function renderView(view) {
  render(<ServiceContext value={{ context: { screenTime } }}>{view}</ServiceContext>);
}

function openPicker(request) {
  pickedToken = new Promise((resolve) =>
    renderView(<PickerView {...request} onDone={resolve} onCancel={() => resolve(null)} />),
  );
}

const getList = () => screen.getByTestId('activityList');
const getButton = (name) => screen.getByRole('button', { name });
const selectInList = (familyActivitySelection) =>
  fireEvent(getList(), 'selectionChange', { nativeEvent: { familyActivitySelection } });

describe('the picker', () => {
  test('opens on the saved selection', () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    expect(getList()).toHaveProp('familyActivitySelection', savedToken);
  });

  test('passes no null selection to the native list', () => {
    openPicker({ token: null, purpose: 'lock' });
    expect(getList().props.familyActivitySelection).toBeUndefined();
  });

  test.each([
    [{}, 'Nothing selected'],
    [{ apps: ['Clips'] }, '1 app'],
    [
      { apps: ['Clips', 'Feed'], categories: ['Games'], webDomains: ['a', 'b'] },
      '2 apps, 1 category and 2 websites',
    ],
  ])('describes %j as "%s"', (selection, expectedText) => {
    openPicker({ token: savedToken, purpose: 'lock' });
    selectInList(encodeSelection(selection));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('resolves to the draft on Done', async () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    selectInList(createToken('Feed'));
    fireEvent.press(await screen.findByRole('button', { name: 'Done' }, { timeout: 5000 }));
    expect(await pickedToken).toBe(createToken('Feed'));
  });

  test('discards the draft on Cancel', async () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    selectInList(createToken('Feed'));
    fireEvent.press(getButton('Cancel'));
    expect(await pickedToken).toBeNull();
  });

  test('resolves to an empty selection when everything is deselected', async () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    selectInList(null);
    fireEvent.press(getButton('Done'));
    expect(await pickedToken).toBe(encodeSelection({}));
  });

  test('does not pass a change back to the native list', () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    selectInList(createToken('Feed'));
    expect(getList()).toHaveProp('familyActivitySelection', savedToken);
  });

  test('mounts a new list with the draft on Reload', () => {
    openPicker({ token: savedToken, purpose: 'lock' });
    const firstList = getList();
    selectInList(createToken('Feed'));
    fireEvent.press(getButton('Reload list'));
    expect(firstList).not.toBeOnTheScreen();
    expect(getList()).toHaveProp('familyActivitySelection', createToken('Feed'));
  });

  test.each([
    ['lock', 'up to 50 apps. Deselect 1 app.', { apps: listNames('App', 51) }],
    ['lock', 'Deselect 2 categories.', { categories: listNames('Category', 52) }],
    ['lock', 'Deselect 3 websites.', { webDomains: listNames('site', 53) }],
    ['earn', 'A whole category can’t earn Credits.', { apps: ['Books'], categories: ['Games'] }],
    ['earn', 'Only apps can earn Credits.', { apps: ['Books'], webDomains: ['a'] }],
  ])('refuses a %s selection with "%s"', (purpose, expectedText, selection) => {
    openPicker({ token: null, purpose });
    selectInList(encodeSelection(selection));
    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  test('enables Done once the selection is corrected', () => {
    openPicker({ token: null, purpose: 'earn' });
    selectInList(encodeSelection({ categories: ['Games'] }));
    selectInList(createToken('Books'));
    expect(getButton('Done')).toBeEnabled();
  });

  test('explains the 5-minute steps for an earning selection', () => {
    openPicker({ token: null, purpose: 'earn' });
    expect(getList()).toHaveProp('headerText', expect.stringContaining('5-minute steps'));
  });
});

describe('SelectionIcons', () => {
  test.each([
    [1, 1, 36],
    [5, 3, 120],
  ])('shows %i apps as %i icons, %i points wide', (appCount, iconCount, width) => {
    const token = createToken(...listNames('App', appCount));
    renderView(<SelectionIcons token={token} />);
    expect(screen.toJSON().props).toMatchObject({ token, iconCount, style: { width, height: 36 } });
  });

  test('shows nothing without a selection', () => {
    renderView(<SelectionIcons token={null} />);
    expect(screen.toJSON()).toBeNull();
  });
});
