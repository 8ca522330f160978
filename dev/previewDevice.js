import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppListPicker } from '../src/adapters/appListPicker';
import { databaseFile } from '../src/adapters/databaseFile';
import { createDeviceState, createFakeAdapters } from './fakes/fakeDevice';
import { SCENARIOS } from './scenarios/scenarios';

// The app clears localStorage in "Delete all data", which must not reset the simulated phone, so
// the state is written again whenever the page closes.
const STATE_KEY = 'fakeDeviceState';

/** Returns `{ state, adapters }`: the stored fake phone, or a new one seeded with `scenarioName`. */
export async function openPreviewDevice(scenarioName) {
  if (scenarioName && !SCENARIOS[scenarioName]) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Use one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const storedState = scenarioName ? null : JSON.parse(localStorage.getItem(STATE_KEY));
  const state = storedState ?? createDeviceState(Date.now(), Date.now());
  const fakeAdapters = createFakeAdapters(state, Date.now);
  const { screenTime } = fakeAdapters;
  const adapters = {
    ...fakeAdapters,
    screenTime: { ...screenTime, ...createAppListPicker(screenTime.listApps) },
    databaseFile,
    flagStore: AsyncStorage,
  };

  if (scenarioName) {
    await databaseFile.remove();
    await AsyncStorage.clear();
    await SCENARIOS[scenarioName]({ state, adapters });
  }
  const saveState = () => localStorage.setItem(STATE_KEY, JSON.stringify(state));
  saveState();
  window.addEventListener('pagehide', saveState);
  return { state, adapters };
}
