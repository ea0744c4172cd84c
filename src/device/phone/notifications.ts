// Only local notifications are used, and those also work in Expo Go.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { BannerTarget, LocalNotifications } from '../notifications';

const CHANNEL_ID = 'board';

// The system shows nothing for an app that is in front, unless it is told to.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function mayShow(): Promise<boolean> {
  // Android asks for permission only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Tasks and event changes',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Not `status`, which on Android reads "denied" before anyone has been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

export const notifications: LocalNotifications = {
  async show({ title, body, target }) {
    if (!(await mayShow())) return false;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { target } },
      trigger: { channelId: CHANNEL_ID },
    });
    return true;
  },

  async areBlocked() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && !canAskAgain;
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const target = response?.notification.request.content.data?.target as BannerTarget | undefined;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
