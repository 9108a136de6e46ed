import { jest } from '@jest/globals';
import { addNetworkStateListener } from 'expo-network';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () =>
  Object.assign(jest.requireActual('react-native-reanimated/mock'), {
    useReducedMotion: () => false,
  }),
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

// jest-expo has no mocks for the native modules that exist only on Android.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

// Automatic mocks keep each library's real exports, so calling one that does not exist fails.
jest.mock('expo-camera');
jest.mock('expo-network');
jest.mock('expo-notifications');
jest.mock('expo-print');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot');
jest.mocked(addNetworkStateListener).mockReturnValue({ remove: jest.fn() });
jest.mocked(addNotificationResponseReceivedListener).mockReturnValue({ remove: jest.fn() });
jest.mocked(getItemAsync).mockResolvedValue(null);
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

// The constants of JailMonkeyModule.java. The library's own JavaScript runs on top of them.
NativeModules.JailMonkey = {
  isJailBroken: false,
  rootedDetectionMethods: { jailMonkey: false, rootBeer: {} },
};
