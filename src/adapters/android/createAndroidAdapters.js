import { requireNativeModule } from 'expo';

import { createAndroidScreenTime } from './androidScreenTime';

export function createAndroidAdapters() {
  const nativeModule = requireNativeModule('FairtimeAndroid');
  const clock = { getNowMs: () => Date.now(), getUptimeMs: () => nativeModule.getUptimeMs() };
  const screenTime = createAndroidScreenTime({ nativeModule, clock });
  return { screenTime, clock };
}
