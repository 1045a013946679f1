import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL = 'reminders';
const IOS_CAPACITY = 64;
// Android allows an app 500 alarms in all, and its background work needs some of them.
const ANDROID_CAPACITY = 490;

const SHOWN_IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// iOS lists a date trigger as a bare interval, so the instant travels in `data`.
const requestOf = ({ id, title, body, ...data }, trigger) => ({
  identifier: id,
  content: { title, body, data, sound: true },
  trigger: { ...trigger, channelId: ANDROID_CHANNEL },
});

const reminderOf = ({ identifier, content: { title, body, data } }) => ({
  ...data,
  id: identifier,
  title,
  body,
});

async function isChannelBlocked() {
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createScheduler() {
  const isAndroid = Platform.OS === 'android';
  Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_IN_FOREGROUND });

  return {
    capacity: isAndroid ? ANDROID_CAPACITY : IOS_CAPACITY,

    // 'granted', 'denied', or 'undetermined' while the system would still show its prompt.
    async permission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android's status is 'denied' before the first prompt too.
      if (!granted && canAskAgain) return 'undetermined';
      if (status !== 'granted') return 'denied';
      return isAndroid && (await isChannelBlocked()) ? 'denied' : 'granted';
    },

    askPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),

    // Creates the channel, or renames it. What the user has set for it stays.
    async nameChannel(name) {
      if (!isAndroid) return;
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, { name, importance });
    },

    schedule: (reminder) =>
      Notifications.scheduleNotificationAsync(
        requestOf(reminder, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
        }),
      ),

    // A trigger that names only a channel fires at once.
    showNow: (reminder) => Notifications.scheduleNotificationAsync(requestOf(reminder)),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    // In no particular order.
    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(reminderOf),

    onTap(listener) {
      function take(response) {
        Notifications.clearLastNotificationResponse();
        listener(reminderOf(response.notification.request));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(take);
      // The tap that started the app came before any listener.
      const earlier = Notifications.getLastNotificationResponse();
      if (earlier) take(earlier);
      return () => subscription.remove();
    },
  };
}
