import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticPattern } from '../types';

const feedbackTypes = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(pattern: HapticPattern): void {
  void (pattern === 'selection' ? selectionAsync() : notificationAsync(feedbackTypes[pattern]));
}
