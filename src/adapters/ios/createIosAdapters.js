import { defaultDatabaseDirectory } from 'expo-sqlite';
import * as deviceActivity from 'react-native-device-activity';

import * as nativeModule from '../../../modules/fairtime-ios';
import { createIosClock } from './iosClock';
import { createIosScreenTime } from './iosScreenTime';

/** Creates the iOS `screenTime` and `clock`, and keeps the app's data out of backups. */
export function createIosAdapters({ logger }) {
  excludeDataFromBackup().catch((error) => logger.logError('backupExclusion', error));
  const clock = createIosClock({ deviceActivity, nativeModule, getNowMs: () => Date.now() });
  const screenTime = createIosScreenTime({ deviceActivity, nativeModule, clock });
  // The previous process can have ended with the picker open.
  if (screenTime.trialShield.isRunning()) screenTime.trialShield.stop();
  return { screenTime, clock };
}

// File operations can reset the exclusion flag, so it is set at every launch. AsyncStorage
// excludes its own directory.
async function excludeDataFromBackup() {
  await nativeModule.excludeFromBackup(defaultDatabaseDirectory);
  // The app group's UserDefaults hold the selections and the app-time events.
  const appGroupUrl = deviceActivity.getAppGroupFileDirectory();
  await nativeModule.excludeFromBackup(`${appGroupUrl}Library/Preferences`);
}
