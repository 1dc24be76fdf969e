import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function buzz(outcome: keyof typeof FEEDBACK): void {
  // Some tablets have no motor.
  notificationAsync(FEEDBACK[outcome]).catch(() => undefined);
}
