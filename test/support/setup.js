import { configureGlobal } from 'fast-check';

import '../../src/locales/i18n';

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configureGlobal({ seed: 20270110 });
