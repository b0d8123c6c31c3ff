import type { ReminderScheduler } from '@/services/reminderScheduler';
import type { PermissionStatus } from '@/services/types';

/** Set it to "denied" to see the app without the permission. */
const PERMISSION_KEY = 'nightjar-notification-permission';

const getPermission = async (): Promise<PermissionStatus> =>
  localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';

/** A browser cannot schedule a notification, so this one delivers none. */
export const browserReminderScheduler: ReminderScheduler = {
  getPermission,
  requestPermission: getPermission,
  replaceReminders: async () => {},
  cancelAll: async () => {},
  subscribeToTaps: () => () => {},
};
