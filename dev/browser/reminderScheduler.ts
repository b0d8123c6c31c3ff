import type { ReminderScheduler } from '@/services/reminderScheduler';

export const browserReminderScheduler: ReminderScheduler = { cancelAll: async () => {} };
