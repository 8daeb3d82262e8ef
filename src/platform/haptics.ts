import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function buzzSaved(): void {
  // A device without a motor has nothing to report.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
