import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { Reminder, ReminderScheduler } from '../reminderScheduler';
import type { PermissionStatus } from '../types';

const CHANNEL_ID = 'event-reminders';

/** Android shows neither its permission prompt nor a notification before a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  // Android reports the status "denied" before its first prompt, so `canAskAgain` decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!reminders.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0) await createChannel();
  for (const { id, title, body, triggerAtMs } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function cancelAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(onTap: () => void): () => void {
  function reportTap() {
    Notifications.clearLastNotificationResponse();
    onTap();
  }
  if (Notifications.getLastNotificationResponse()) reportTap();
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Changes run in order, so that a replacement in progress cannot undo a sign-out's cancellation.
  let lastChange: Promise<void> = Promise.resolve();
  const enqueueChange = (change: () => Promise<void>) =>
    (lastChange = lastChange.then(change, change));

  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders) => enqueueChange(() => replaceReminders(reminders)),
    cancelAll: () => enqueueChange(cancelAll),
    subscribeToTaps,
  };
}
