import AsyncStorage from '@react-native-async-storage/async-storage';

import { databaseFile } from '../src/adapters/databaseFile';
import { createDeviceState, createFakeAdapters } from './fakes/fakeDevice';
import { seedScenario } from './seedScenario';

const STATE_KEY = 'fakeDeviceState';

/** Returns `{ state, adapters }`: the stored fake phone, or a new one seeded with `scenarioName`. */
export async function openPreviewDevice(scenarioName) {
  const storedState = scenarioName ? null : JSON.parse(localStorage.getItem(STATE_KEY));
  const state = storedState ?? createDeviceState(Date.now(), Date.now());
  const adapters = {
    ...createFakeAdapters(state, Date.now),
    databaseFile,
    flagStore: AsyncStorage,
  };
  const device = { state, adapters };

  if (scenarioName) await seedScenario(scenarioName, device);
  window.addEventListener('pagehide', () => localStorage.setItem(STATE_KEY, JSON.stringify(state)));
  return device;
}
