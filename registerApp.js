import { registerRootComponent } from 'expo';

import { App } from './App';
import { defineBackgroundTask } from './src/adapters/backgroundTask';
import { applyDeviceFormats } from './src/locales/applyDeviceFormats';
import { runBackgroundRefresh } from './src/services/lifecycleService';

/** Registers the screens and the background task of a phone build over the same `adapters`. */
export function registerApp(adapters) {
  applyDeviceFormats();
  defineBackgroundTask(() => runBackgroundRefresh(adapters));
  registerRootComponent(() => <App adapters={adapters} />);
}
