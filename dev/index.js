import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { APP_LIST_VIEWS } from '../src/components/picker/appListViews';
import { applyDeviceFormats } from '../src/locales/applyDeviceFormats';
import { mountDevPanel } from './panel/mountDevPanel';
import { openPreviewDevice } from './previewDevice';

applyDeviceFormats();

const scenarioName = new URLSearchParams(window.location.search).get('scenario');

openPreviewDevice(scenarioName).then(
  (device) => {
    // Without the parameter, a reload keeps the data instead of seeding it again.
    if (scenarioName) window.history.replaceState(null, '', window.location.pathname);
    registerRootComponent(() => <App adapters={device.adapters} pickerViews={APP_LIST_VIEWS} />);
    mountDevPanel(device);
  },
  (error) => {
    document.body.textContent = error.message;
    throw error;
  },
);
