import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'sullam';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The phone's notification tray. */
export const tray = {
  async prepare(name) {
    // Android asks for permission only once the app has a channel.
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    await Notifications.requestPermissionsAsync();
  },

  show: ({ id, title, body, destination }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: destination },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    }),

  /** Calls `open` with the destination of a tapped notification, also of one that launched the app. */
  onOpen(open) {
    function respond(response) {
      if (response) open(response.notification.request.content.data);
      Notifications.clearLastNotificationResponse();
    }
    respond(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),
};
