import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { backgroundTask } from './backgroundTask';
import { databaseFile } from './databaseFile';
import { createLinks } from './links';
import { createLogger } from './logger';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createPlatformAdapters, SUBSCRIPTIONS_URL } from './platformAdapters';

/** Returns every adapter of a real phone except `billing`, which the entry point chooses. */
export function createDeviceAdapters() {
  const logger = createLogger({ storage: AsyncStorage, clock: { getNowMs: () => Date.now() } });
  return {
    ...createPlatformAdapters({ logger, openUrl: (url) => Linking.openURL(url) }),
    logger,
    backgroundTask,
    databaseFile,
    flagStore: AsyncStorage,
    links: createLinks({ linking: Linking, notifications, subscriptionsUrl: SUBSCRIPTIONS_URL }),
    network: createNetwork(NetInfo),
    notifier: createNotifier(notifications, { openSettings: () => Linking.openSettings() }),
  };
}
