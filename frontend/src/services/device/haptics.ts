import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  select: () => void selectionAsync(),
  succeed: () => void notificationAsync(NotificationFeedbackType.Success),
};
