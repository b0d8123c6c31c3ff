import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStorage } from '@/api/AccountContext';
import { useServices } from '@/services/ServicesContext';
import { useServerClockStore } from '@/stores/serverClock';
import { getReminderTimeMs, selectReminderEvents } from '@/utils/reminders';
import { formatTime } from '@/utils/time';

import { useHeldEvents } from './useHeldEvents';
import { useReminderSetting } from './useReminderSetting';
import { useTickets } from './useTickets';
import { useVipBookings } from './useVipBookings';

/** Android allows a second prompt after a denial, so the first one is recorded. */
const PROMPTED_KEY = 'reminder-permission-prompted';

/** Keeps one reminder scheduled for each event that the user can enter. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminderScheduler, crashReporter } = useServices();
  const { isOn, permission } = useReminderSetting();
  const heldEvents = useHeldEvents();
  const clockOffsetMs = useServerClockStore((state) => state.offsetMs);
  usePermissionPrompt();

  useEffect(() => {
    // Until the permission and the events are known, the scheduled reminders are kept.
    const events = isOn ? heldEvents : [];
    if (!permission || !events) return;
    const reminders = selectReminderEvents(events, Date.now() + clockOffsetMs).map((event) => ({
      id: `doors-${event.id}`,
      title: event.title,
      body: t('reminders.notificationBody', {
        time: formatTime(event.doorsAt, event.timeZone),
        venue: event.venueName,
      }),
      triggerAtMs: getReminderTimeMs(event) - clockOffsetMs,
    }));
    reminderScheduler.replaceReminders(reminders).catch(crashReporter.reportError);
  }, [reminderScheduler, crashReporter, t, isOn, permission, heldEvents, clockOffsetMs]);
}

/** Requests the permission once, when the user first holds a ticket or a booking. */
function usePermissionPrompt(): void {
  const { crashReporter } = useServices();
  const storage = useAccountStorage();
  const { isEnabled, permission, requestPermission } = useReminderSetting();
  const hasTicket = useTickets().data?.tickets.some(({ status }) => status === 'active');
  const hasBooking = useVipBookings().data?.some(
    ({ status }) => status === 'requested' || status === 'confirmed',
  );
  const shouldPrompt = isEnabled && permission === 'undetermined' && (hasTicket || hasBooking);

  useEffect(() => {
    async function promptOnce() {
      if (await storage.getItem(PROMPTED_KEY)) return;
      await storage.setItem(PROMPTED_KEY, 'true');
      requestPermission();
    }
    if (shouldPrompt) promptOnce().catch(crashReporter.reportError);
  }, [shouldPrompt, storage, requestPermission, crashReporter]);
}
