import type { EventSummary, Ticket, VipBooking } from '@/api/schema';

import { HOUR_MS } from './time';

const REMINDER_LEAD_TIME_MS = 2 * HOUR_MS;
/** iOS keeps at most this many pending notifications for an app. */
const MAXIMUM_REMINDER_COUNT = 64;

/** Returns each event that an active ticket or a confirmed booking admits to, earliest doors first. */
export function listHeldEvents(
  tickets: readonly Pick<Ticket, 'status' | 'event'>[],
  bookings: readonly Pick<VipBooking, 'status' | 'event'>[],
): EventSummary[] {
  const entries = [
    ...tickets.filter(({ status }) => status === 'active'),
    ...bookings.filter(({ status }) => status === 'confirmed'),
  ];
  return Array.from(new Map(entries.map(({ event }) => [event.id, event])).values())
    .filter(({ status }) => status !== 'cancelled')
    .sort((first, second) => Date.parse(first.doorsAt) - Date.parse(second.doorsAt));
}

export const getReminderTimeMs = (event: EventSummary): number =>
  Date.parse(event.doorsAt) - REMINDER_LEAD_TIME_MS;

/** Returns the first of `heldEvents` whose reminder time is after `nowMs`. */
export function selectReminderEvents(
  heldEvents: readonly EventSummary[],
  nowMs: number,
): EventSummary[] {
  return heldEvents
    .filter((event) => getReminderTimeMs(event) > nowMs)
    .slice(0, MAXIMUM_REMINDER_COUNT);
}
