import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { NativeModules } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { androidDevice } from '../src/device/android/android-device';

const [[notificationHandler]] = jest.mocked(Notifications.setNotificationHandler).mock.calls;

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  [{}, false],
  [{ detectTestKeys: true }, false],
  [{ detectTestKeys: true, checkForMagiskBinary: true }, true],
  [{ checkForSuBinary: true }, true],
])('with the root checks %j, isRooted is %s', (rootBeer, expected) => {
  NativeModules.JailMonkey.isJailBroken = Object.keys(rootBeer).length > 0;
  NativeModules.JailMonkey.rootedDetectionMethods.rootBeer = {
    checkForMagiskBinary: false,
    ...rootBeer,
  };
  expect(androidDevice.isRooted()).toBe(expected);
});

it('keeps secure values in the secure store', async () => {
  await androidDevice.secureStorage.setItem('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token');
});

describe('notifications', () => {
  it('show while the app is in the foreground', async () => {
    expect(await notificationHandler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it('get their channel before the permission is requested', async () => {
    await androidDevice.notifications.requestPermission('Notifications');
    const getCallOrder = (call) => jest.mocked(call).mock.invocationCallOrder[0];
    expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
      getCallOrder(Notifications.requestPermissionsAsync),
    );
  });

  it('carry the notification ID, on that channel', async () => {
    await androidDevice.notifications.showNotification({
      id: 'id-1',
      title: 'Title',
      body: 'Body',
    });
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-1',
      content: { title: 'Title', body: 'Body', data: { notification_id: 'id-1' } },
      trigger: { channelId: 'notices' },
    } satisfies Notifications.NotificationRequestInput);
  });

  it('report and clear the tap that launched the app', () => {
    const response = { actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
    const onTap = jest.fn();
    androidDevice.notifications.subscribeToTaps(onTap);
    expect(onTap).toHaveBeenCalledTimes(1);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('the barcode scanner', () => {
  function renderScanner(status) {
    const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
    jest
      .mocked(useCameraPermissions)
      .mockReturnValue([{ status, granted: status === PermissionStatus.GRANTED }]);
    render(<androidDevice.BarcodeScanner {...handlers} />);
    return handlers;
  }

  it('reports the raw code, which keeps the GS1 separators', () => {
    const { onScan } = renderScanner(PermissionStatus.GRANTED);
    const [[cameraProps]] = jest.mocked(CameraView).mock.calls;
    cameraProps.onBarcodeScanned({ data: '80201239', raw: '802012\x1d39' });
    expect(onScan).toHaveBeenCalledWith('802012\x1d39');
  });

  it('reports a denied permission', () => {
    expect(renderScanner(PermissionStatus.DENIED).onUnavailable).toHaveBeenCalled();
  });
});

it('shares a captured view as a PNG file', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///cache/receipt.png');
  await androidDevice.shareViewAsImage({});
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/receipt.png', { mimeType: 'image/png' });
});

it('shares CSV content as a file', async () => {
  await androidDevice.shareCsv('sales.csv', new Uint8Array([97, 44, 98]));
  const [[fileUri]] = jest.mocked(shareAsync).mock.calls;
  expect(await new File(fileUri).text()).toBe('a,b');
});

it('prints on a page 58 mm wide', async () => {
  await androidDevice.printHtml('<p>Receipt</p>');
  const [[{ width }]] = jest.mocked(printAsync).mock.calls;
  expect((width / 72) * 25.4).toBeCloseTo(58, 0);
});

it('returns the day that was picked on the calendar', async () => {
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2027, 0, 7, 23, 59)));
  expect(await androidDevice.pickDate({ initial: '2027-01-08', max: '2027-01-08' })).toBe(
    '2027-01-07',
  );
});
