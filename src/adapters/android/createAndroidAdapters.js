import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import { createAndroidClock } from './androidClock';
import { createAndroidScreenTime } from './androidScreenTime';

export function createAndroidAdapters({ logger }) {
  const nativeModule = requireNativeModule('FairtimeAndroid');
  const clock = createAndroidClock(nativeModule);
  const screenTime = createAndroidScreenTime({
    nativeModule,
    clock,
    logger,
    appRegistry: AppRegistry,
  });
  return { screenTime, clock };
}
