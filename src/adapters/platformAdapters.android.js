import * as healthConnect from 'react-native-health-connect';

import { createAndroidAdapters } from './android/createAndroidAdapters';
import { createHealthConnectSource } from './android/healthConnectSource';
import { healthSystem } from './healthSystem';

export const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createPlatformAdapters({ logger, openUrl }) {
  const healthSource = createHealthConnectSource(healthConnect, { openUrl, system: healthSystem });
  return { ...createAndroidAdapters({ logger }), healthSource };
}
