import { configureGlobal } from 'fast-check';
import { Platform, ReactNativeVersion } from 'react-native';

import './missingTranslations';

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');

// The preset reports version 1000, for which React Navigation takes a path that no phone takes.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

configureGlobal({ seed: 20270110 });
