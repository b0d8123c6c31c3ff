import '@/i18n';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from '../reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminder = { id: 'doors-1', title: 'Slow Eclipse', body: 'Doors open', triggerAtMs: 5000 };

beforeEach(() => {
  jest.resetAllMocks();
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

it('schedules a reminder under its ID', async () => {
  await createReminderScheduler().replaceReminders([reminder]);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'doors-1',
    trigger: { type: 'date', date: 5000, channelId: 'event-reminders' },
  });
});

it('cancels only the reminders that are no longer listed', async () => {
  const scheduled = [{ identifier: 'doors-1' }, { identifier: 'doors-2' }];
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue(scheduled as never);

  await createReminderScheduler().replaceReminders([reminder]);

  expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['doors-2']]);
});

it('finishes a replacement before a later cancellation', async () => {
  const scheduler = createReminderScheduler();

  await Promise.all([scheduler.replaceReminders([reminder]), scheduler.cancelAll()]);

  expect(notifications.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0]!,
  );
});

it('has a channel on Android by the time of the permission prompt', async () => {
  let channelCount: number | undefined;
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true } as never;
  });

  await createReminderScheduler().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(permission as never);

  expect(await createReminderScheduler().getPermission()).toBe(expectedStatus);
});

it('reports and clears the tap that started the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue({} as never);
  const onTap = jest.fn();

  createReminderScheduler().subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
