import type { EventSummary, Ticket, TicketStatus, VipBooking } from '@/api/schema';

import { hasEnded } from './event';

/** An event with everything that admits the guest to it. */
export interface BookedEvent {
  event: EventSummary;
  tickets: Ticket[];
  /** Confirmed or checked in. */
  vipBookings: VipBooking[];
}

/** Something that admits a guest at the door. */
export type Entry = Ticket | VipBooking;

export type EntryState =
  | 'active'
  | 'checkedIn'
  | 'pendingTransfer'
  | 'transferred'
  | 'refunded'
  | 'eventCancelled'
  | 'ended'
  | 'pendingPayment'
  | 'requested'
  | 'declined'
  | 'cancelled';

export const isTicket = (entry: Entry): entry is Ticket => 'ticketTypeName' in entry;

/** Tickets change hands until their event starts or is cancelled. */
export function isTransferOpen(event: EventSummary, nowMs: number): boolean {
  return event.status !== 'cancelled' && nowMs < Date.parse(event.startsAt);
}

/** Returns what the holder can do about a transfer of `ticket`, if anything. */
export function getTransferAction(ticket: Ticket, nowMs: number): 'share' | 'cancel' | undefined {
  if (!isTransferOpen(ticket.event, nowMs)) return undefined;
  if (ticket.status === 'pendingTransfer') return 'cancel';
  return ticket.canShare ? 'share' : undefined;
}

/** A pending transfer expires at the event's start, which a cached ticket does not reflect. */
export function getTicketStatus(ticket: Ticket, nowMs: number): TicketStatus {
  const hasStarted = Date.parse(ticket.event.startsAt) <= nowMs;
  return ticket.status === 'pendingTransfer' && hasStarted ? 'active' : ticket.status;
}

/** Combines an entry's status with that of its event. Only `active` admits. */
export function getEntryState(entry: Entry, nowMs: number): EntryState {
  const status = isTicket(entry) ? getTicketStatus(entry, nowMs) : entry.status;
  if (status === 'transferred' || status === 'refunded') return status;
  if (entry.event.status === 'cancelled') return 'eventCancelled';
  if (status === 'used' || status === 'checkedIn') return 'checkedIn';
  if (status !== 'active' && status !== 'confirmed') return status;
  return hasEnded(entry.event, nowMs) ? 'ended' : 'active';
}

/** Returns the events that have not ended and that the guest holds an entry for, by door time. */
export function listBookedEvents(
  tickets: readonly Ticket[],
  vipBookings: readonly VipBooking[],
  nowMs: number,
): BookedEvent[] {
  const heldTickets = tickets.filter(
    ({ status }) => status !== 'transferred' && status !== 'refunded',
  );
  const heldBookings = vipBookings.filter(
    ({ status }) => status === 'confirmed' || status === 'checkedIn',
  );
  const eventsById = new Map(
    [...heldBookings, ...heldTickets].map(({ event }) => [event.id, event]),
  );
  return [...eventsById.values()]
    .filter((event) => event.status !== 'cancelled' && !hasEnded(event, nowMs))
    .sort((first, second) => Date.parse(first.doorsAt) - Date.parse(second.doorsAt))
    .map((event) => ({
      event,
      tickets: heldTickets.filter((ticket) => ticket.event.id === event.id),
      vipBookings: heldBookings.filter((booking) => booking.event.id === event.id),
    }));
}

export function listEntries(bookedEvents: readonly BookedEvent[]): Entry[] {
  return bookedEvents.flatMap(({ tickets, vipBookings }) => [...tickets, ...vipBookings]);
}

/** Returns the tickets among `entries` that are for the event of `entry`. */
export function listTicketsOfSameEvent(entry: Entry, entries: readonly Entry[]): Ticket[] {
  return entries.filter(isTicket).filter(({ event }) => event.id === entry.event.id);
}
