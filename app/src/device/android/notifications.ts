import * as Notifications from 'expo-notifications';
import type { DeviceNotifications } from '../device';

const CHANNEL_ID = 'notices';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const notifications: DeviceNotifications = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
  },

  async showNotification({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { notification_id: id } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(onTap) {
    function consumeTap() {
      Notifications.clearLastNotificationResponse();
      onTap();
    }
    if (Notifications.getLastNotificationResponse()) consumeTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeTap);
    return () => subscription.remove();
  },
};
