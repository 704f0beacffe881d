import * as Notifications from 'expo-notifications';
import type { Reminders } from '../services';

const CHANNEL = 'study-reminders';

// Without a handler, a reminder that falls due while the app is open is dropped. It waits in the list, and interrupts nothing.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Two replacements that overlapped would each add their own copy of a reminder.
let lastReplacement: Promise<unknown> = Promise.resolve();

export const reminders: Reminders = {
  async access({ ask }) {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Study reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted ? 'granted' : 'denied';
  },

  replaceAll(wanted) {
    const replace = async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { at, title, body, pathwayId } of wanted) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true, data: pathwayId ? { pathwayId } : { route: true } },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
        });
      }
      if (wanted.length === 0) await Notifications.dismissAllNotificationsAsync();
    };
    const replacement = lastReplacement.then(replace, replace);
    lastReplacement = replacement;
    return replacement;
  },

  watchTaps(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const data = response?.notification.request.content.data;
      const pathwayId = typeof data?.pathwayId === 'string' ? data.pathwayId : null;
      if (!pathwayId && !data?.route) return;
      Notifications.clearLastNotificationResponse();
      listener(pathwayId);
    };
    // The tap that launched the app came before any listener could hear it.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
