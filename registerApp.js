import { registerRootComponent } from 'expo';

import { App } from './App';
import { defineBackgroundTask } from './src/adapters/backgroundTask';
import { applyDeviceFormats } from './src/locales/applyDeviceFormats';
import { PICKER_VIEWS } from './src/platformPickerViews';
import { runBackgroundRefresh } from './src/services/system/lifecycleService';

/** Registers the screens and the background task of a phone build over the same `adapters`. */
export function registerApp(adapters) {
  applyDeviceFormats();
  defineBackgroundTask(() => runBackgroundRefresh(adapters));
  registerRootComponent(() => <App adapters={adapters} pickerViews={PICKER_VIEWS} />);
}
