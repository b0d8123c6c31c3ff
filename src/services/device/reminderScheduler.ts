import * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from '../reminderScheduler';

export const createReminderScheduler = (): ReminderScheduler => ({
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
});
