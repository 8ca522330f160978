import { registerRootComponent } from 'expo';
import { AppState } from 'react-native';

import { App } from './App';
import { defineBackgroundTask } from './src/adapters/backgroundTask';
import { applyDeviceFormats } from './src/locales/applyDeviceFormats';
import { PICKER_VIEWS } from './src/platformPickerViews';
import { runBackgroundRefresh } from './src/services/system/lifecycleService';

/** Registers the screens and the background triggers of a phone build over the same `adapters`. */
export function registerApp(adapters) {
  applyDeviceFormats();
  // A background launch mounts no component, so the triggers are subscribed as the bundle loads.
  const runRefresh = () => runBackgroundRefresh(adapters, () => AppState.currentState === 'active');
  defineBackgroundTask(runRefresh);
  adapters.screenTime.subscribeBackgroundRefresh(runRefresh);
  adapters.healthSource.subscribeBackgroundDelivery(runRefresh);
  registerRootComponent(() => <App adapters={adapters} pickerViews={PICKER_VIEWS} />);
}
