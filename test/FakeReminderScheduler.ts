import type { Reminder, ReminderScheduler } from '@/services/reminderScheduler';
import type { PermissionStatus } from '@/services/types';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'granted';
  /** The value of `permission` after the user has answered the prompt. */
  promptResult: PermissionStatus = 'granted';
  reminders: readonly Reminder[] = [];
  private onTap: (() => void) | undefined;
  private hasUnreportedTap = false;

  getPermission = async () => this.permission;

  requestPermission = jest.fn(async () => (this.permission = this.promptResult));

  replaceReminders = async (reminders: readonly Reminder[]) => void (this.reminders = reminders);

  cancelAll = () => this.replaceReminders([]);

  subscribeToTaps = (onTap: () => void) => {
    this.onTap = onTap;
    if (this.hasUnreportedTap) this.tapReminder();
    return () => void (this.onTap = undefined);
  };

  /** Without a subscriber, the tap counts as the one that starts the app. */
  tapReminder(): void {
    this.hasUnreportedTap = !this.onTap;
    this.onTap?.();
  }
}
