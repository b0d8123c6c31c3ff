import type { EventSummary, Ticket, TicketStatus, VipBooking } from '@/api/schema';

import { hasEnded } from './event';

/** An event with everything that admits the guest to it. */
export interface BookedEvent {
  event: EventSummary;
  tickets: Ticket[];
  /** Confirmed or checked in. */
  vipBookings: VipBooking[];
}

/** A pending transfer expires at the event's start, which a cached ticket does not reflect. */
export function getTicketStatus(ticket: Ticket, nowMs: number): TicketStatus {
  const hasStarted = Date.parse(ticket.event.startsAt) <= nowMs;
  return ticket.status === 'pendingTransfer' && hasStarted ? 'active' : ticket.status;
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
