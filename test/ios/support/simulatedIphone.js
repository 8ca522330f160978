import * as deviceActivity from 'react-native-device-activity';
import libraryNativeModule from 'react-native-device-activity/build/ReactNativeDeviceActivityModule';

import { createIosScreenTime } from '../../../src/adapters/ios/iosScreenTime';
import { createSimulatedDevice } from './simulatedDevice';

// The library's own JavaScript runs in these tests. Only its native module is replaced.
jest.mock('react-native-device-activity/build/ReactNativeDeviceActivityModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('../../../src/components/Icon', () => ({ Icon: () => null }));

export { deviceActivity };

/** Returns the contract's device with access granted. `clock` replaces its own fake clock. */
export function createSimulatedIphone(nowMs, clock) {
  return createSimulatedDevice({ nowMs, clock }, (system, deviceClock) => {
    Object.assign(libraryNativeModule, system.nativeFunctions);
    const { nativeModule } = system;
    return createIosScreenTime({ deviceActivity, nativeModule, clock: deviceClock });
  });
}
