import * as healthKit from '@kingstinct/react-native-healthkit';

import { healthSystem } from './healthSystem';
import { createIosAdapters } from './ios/createIosAdapters';
import { createHealthKitSource } from './ios/healthKitSource';

export const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function createPlatformAdapters({ logger, openUrl }) {
  const { screenTime, clock } = createIosAdapters({ logger });
  return {
    screenTime,
    clock,
    healthSource: createHealthKitSource(healthKit, {
      clock,
      openUrl,
      logger,
      system: healthSystem,
    }),
  };
}
