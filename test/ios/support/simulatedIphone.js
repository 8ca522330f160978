import * as deviceActivity from 'react-native-device-activity';
import libraryNativeModule from 'react-native-device-activity/build/ReactNativeDeviceActivityModule';

import { createClockState, createFakeClock } from '../../../dev/fakes/fakeClock';
import { createIosScreenTime } from '../../../src/adapters/ios/iosScreenTime';
import { createSimulatedScreenTimeSystem } from './simulatedScreenTimeSystem';
import { createToken } from './simulatedSelections';

// The library's own JavaScript runs in these tests. Only its native module is replaced.
jest.mock('react-native-device-activity/build/ReactNativeDeviceActivityModule', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('../../../src/components/Icon', () => ({ Icon: () => null }));

export { deviceActivity };

/** Returns the contract's device, with access granted, plus its `system`, `clock` and `restartAdapter`. */
export function createSimulatedIphone(nowMs) {
  const clock = createFakeClock(createClockState(nowMs));
  const system = createSimulatedScreenTimeSystem(clock);
  Object.assign(libraryNativeModule, system.nativeFunctions);
  const nativeModule = { SelectionIconsView: 'SelectionIconsView' };
  const restartAdapter = () => createIosScreenTime({ deviceActivity, nativeModule, clock });
  const isShielded = (appLabel) => system.shieldedSelection.apps.includes(appLabel);

  function advanceSeconds(seconds, appLabel = null) {
    for (let index = 0; index < seconds; index += 1) {
      system.center.advanceSecond(isShielded(appLabel) ? null : appLabel);
    }
  }

  return {
    screenTime: restartAdapter(),
    system,
    clock,
    restartAdapter,
    createToken,
    isShielded,
    advanceSeconds,
    advanceMinutes: (minutes) => advanceSeconds(minutes * 60),
    runApp: (appLabel, minutes) => advanceSeconds(minutes * 60, appLabel),
    revokeAccess: system.revokeAccess,
  };
}
