import type { PermissionStatus } from './types';

export interface Reminder {
  /** The same for every reminder of one event, so that scheduling it again replaces it. */
  id: string;
  title: string;
  body: string;
  /** Unix milliseconds on the phone's clock. */
  triggerAtMs: number;
}

export interface ReminderScheduler {
  /** Resolves with `undetermined` for as long as the system can still show its prompt. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Schedules `reminders` and cancels every other one. Calls take effect in order. */
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Cancels every reminder, and removes those already delivered. */
  cancelAll: () => Promise<void>;
  /** Reports each tap on a reminder once, including the one that started the app. The result unsubscribes. */
  subscribeToTaps: (onTap: () => void) => () => void;
}
