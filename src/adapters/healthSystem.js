import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { AppState, Linking } from 'react-native';

const nativeModule = requireNativeModule('FairtimeHealth');

/** What the health sources need from the phone and their libraries do not expose. */
export const healthSystem = {
  // A permission prompt or a launch in progress makes an iOS app `inactive`.
  isInForeground: () => AppState.currentState !== 'background',
  /** Resolves to `available`, `unsupported`, or on iOS `refreshDisabled`. */
  getBackgroundAvailability: () => nativeModule.getBackgroundAvailability(),
  /** Android only. Returns `null` for an unknown app. */
  getAppLabel: (packageName) => nativeModule.getAppLabel(packageName),
  openAppSettings: () => Linking.openSettings(),
  storage: AsyncStorage,
};
