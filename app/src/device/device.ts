import type { LocalDate } from '@pos/contract/dates';
import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceNotifications {
  /** `channelName` is shown in the system's settings. A refusal is not an error. */
  requestPermission: (channelName: string) => Promise<void>;
  showNotification: (notification: { id: string; title: string; body: string }) => Promise<void>;
  /** Also reports, once, a tap from before the subscription, such as one that launched the app. */
  subscribeToTaps: (onTap: () => void) => Unsubscribe;
}

export interface BarcodeScannerProps {
  onScan: (code: string) => void;
  /** The camera is missing or its permission was denied. */
  onUnavailable: () => void;
}

/** Everything that the app needs from the phone. An entry point hands an implementation in. */
export interface Device {
  appVersion: string;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  notifications: DeviceNotifications;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  getLocale: () => string;
  generateUuid: () => string;
  isRooted: () => boolean;
  blockBackButton: () => Unsubscribe;
  /** A hint to check the connection. The system's own online flag can be wrong. */
  subscribeToNetworkChanges: (onChange: () => void) => Unsubscribe;
  /** Shows a calendar. Resolves to null if it is dismissed. */
  pickDate: (options: { initial: LocalDate; max: LocalDate }) => Promise<LocalDate | null>;
  readClipboard: () => Promise<string>;
  writeClipboard: (text: string) => Promise<unknown>;
  openUrl: (url: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  /** Shares a picture of the whole of `view`, including what is scrolled out of sight. */
  shareViewAsImage: (view: RefObject<View | null>) => Promise<unknown>;
  shareCsv: (fileName: string, content: Uint8Array<ArrayBuffer>) => Promise<unknown>;
  /** Prints a document laid out for a 58 mm roll. */
  printHtml: (html: string) => Promise<unknown>;
}
