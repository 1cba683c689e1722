import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from '@/store/platform/pushService';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

/**
 * A sender names one of these as its message's `channelId`. Android 13 shows its prompt only once a channel exists, and
 * older versions grant the permission unasked.
 */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('critical', {
    name: 'Critical alerts',
    description: 'Sounds at the volume of alarms. Let it override Do Not Disturb.',
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 300, 800, 300, 800],
  });
}

export const pushService: PushService = {
  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  /** The phone's own APNs or FCM token. The prefix tells the sender which of the two it is. */
  async getToken() {
    await createChannels();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return `${type}:${String(data)}`;
  },

  dropToken: Notifications.unregisterForNotificationsAsync,

  onNotification(handler) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      Notifications.clearLastNotificationResponse();
      if (typeof link === 'string') handler(link);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
