import type { ReminderScheduler } from '@/services/reminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  async cancelAll(): Promise<void> {}
}
