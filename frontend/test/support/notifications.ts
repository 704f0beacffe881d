import type { NotificationRequestInput } from 'expo-notifications';

type Tap = { notification: { request: NotificationRequestInput } };

const tapListeners = new Set<(tap: Tap) => void>();
const untouched = () => ({
  /** What the learner answers when the phone asks. */
  allows: true,
  asked: false,
  channels: [] as string[],
  pending: [] as NotificationRequestInput[],
  lastTap: null as Tap | null,
});

/** The phone's side of expo-notifications. */
export const notificationCentre = {
  ...untouched(),
  reset: () => void Object.assign(notificationCentre, untouched()),
  tap(request: NotificationRequestInput) {
    const tap = { notification: { request } };
    notificationCentre.lastTap = tap;
    tapListeners.forEach((listener) => listener(tap));
  },
};

const permission = () => ({ granted: notificationCentre.asked && notificationCentre.allows });

export const expoNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string) => notificationCentre.channels.push(id),
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    // Android 13 shows no prompt until the app has a channel.
    notificationCentre.asked = notificationCentre.channels.length > 0;
    return permission();
  },
  scheduleNotificationAsync: async (request) => notificationCentre.pending.push(request),
  cancelAllScheduledNotificationsAsync: async () => (notificationCentre.pending = []),
  async dismissAllNotificationsAsync() {},
  getLastNotificationResponse: () => notificationCentre.lastTap,
  clearLastNotificationResponse: () => (notificationCentre.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
