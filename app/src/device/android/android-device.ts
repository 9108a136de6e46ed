import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Device } from '../device';
import { BarcodeScanner } from './barcode-scanner';
import { pickDate } from './date-picker';
import { notifications } from './notifications';
import { isRooted } from './root-check';

/** 58 × 120 mm, in points. A longer document continues on the next page of the roll. */
const ROLL_PAGE_SIZE = { width: 164, height: 340 };

export const androidDevice: Device = {
  appVersion: nativeApplicationVersion ?? '',
  storage: AsyncStorage,
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  notifications,
  BarcodeScanner,
  isRooted,
  pickDate,
  getLocale: () => getLocales()[0].languageTag,
  generateUuid: randomUUID,
  readClipboard: Clipboard.getStringAsync,
  writeClipboard: Clipboard.setStringAsync,
  openUrl: (url) => Linking.openURL(url),
  shareText: (message) => Share.share({ message }),
  printHtml: (html) => printAsync({ html, ...ROLL_PAGE_SIZE }),

  blockBackButton() {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  },

  subscribeToNetworkChanges(onChange) {
    const subscription = addNetworkStateListener(onChange);
    return () => subscription.remove();
  },

  async shareViewAsImage(view) {
    const imageUri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    await shareAsync(imageUri, { mimeType: 'image/png' });
  },

  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
};
