import { captureRef } from 'react-native-view-shot';
import appManifest from '../../app/package.json';
import type { Device, KeyValueStorage } from '../../app/src/device/device';
import { BarcodeScanner } from './barcode-scanner';
import { notifications } from './notifications';
import { createElement, showSystemDialog } from './system-dialog';

function createStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      Promise.resolve().then(() => localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(prefix + key)),
  };
}

/** The phone, as a browser can imitate it. Set `device.isRooted` in localStorage for a rooted one. */
export const browserDevice: Device = {
  appVersion: appManifest.version,
  storage: createStorage('storage.'),
  secureStorage: createStorage('secure-storage.'),
  notifications,
  BarcodeScanner,
  getLocale: () => navigator.language,
  generateUuid: () => crypto.randomUUID(),
  isRooted: () => localStorage.getItem('device.isRooted') !== null,
  // A page cannot block the browser's Back button.
  blockBackButton: () => () => undefined,
  readClipboard: () => navigator.clipboard.readText(),
  writeClipboard: (text) => navigator.clipboard.writeText(text),

  subscribeToNetworkChanges(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', onChange, controller);
    window.addEventListener('offline', onChange, controller);
    return () => controller.abort();
  },

  async pickDate({ initial, max }) {
    const input = createElement(
      'input',
      { type: 'date', ariaLabel: 'Date', value: initial, max, required: true },
      'min-height: 48px; font: inherit',
    );
    return (await showSystemDialog('Calendar', input)) ? input.value : null;
  },

  openUrl: (href) =>
    showSystemDialog(
      'Open link',
      createElement('a', { href, target: '_blank', textContent: href }, 'overflow-wrap: anywhere'),
    ),

  shareText: (textContent) =>
    showSystemDialog('Share', createElement('div', { textContent }, 'white-space: pre-wrap')),

  printHtml: (srcdoc) =>
    showSystemDialog(
      'Print',
      createElement(
        'iframe',
        { srcdoc, title: 'Paper' },
        'width: 58mm; height: 100mm; margin: auto',
      ),
    ),

  async shareViewAsImage(view) {
    const src = await captureRef(view, { format: 'png', result: 'data-uri' });
    await showSystemDialog(
      'Share',
      createElement('img', { src, alt: 'Shared image' }, 'width: 100%'),
    );
  },

  shareCsv(fileName, content) {
    const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    createElement('a', { href, download: fileName }).click();
    return Promise.resolve();
  },
};
