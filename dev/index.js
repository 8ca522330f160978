import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { applyDeviceFormats } from '../src/locales/applyDeviceFormats';
import { mountDevPanel } from './panel/mountDevPanel';
import { openPreviewDevice } from './previewDevice';

applyDeviceFormats();

const scenarioName = new URLSearchParams(window.location.search).get('scenario');

openPreviewDevice(scenarioName).then(
  (device) => {
    // Without the parameter, a reload keeps the data instead of seeding it again.
    if (scenarioName) window.history.replaceState(null, '', window.location.pathname);
    registerRootComponent(() => <App adapters={device.adapters} />);
    mountDevPanel(device);
  },
  (error) => {
    document.body.textContent = error.message;
    throw error;
  },
);
