import type { Ticket } from '@/api/schema';
import { laterEvent, tonightEvent } from '@dev/fake-server/fixtures';
import { confirmedBooking } from '@dev/fake-server/responses/checkout';
import { laterTicket, tonightTicket } from '@dev/fake-server/responses/tickets';

import { getEntryState, getTransferAction, listBookedEvents } from '../entries';

const startsAtMs = Date.parse(tonightEvent.startsAt);
const endsAtMs = Date.parse(tonightEvent.endsAt);
const pendingTicket: Ticket = { ...tonightTicket, status: 'pendingTransfer', canShare: false };
const cancelledEventTicket: Ticket = {
  ...tonightTicket,
  event: { ...tonightEvent, status: 'cancelled' },
};

describe('getEntryState', () => {
  it('keeps a transfer pending before the event starts', () => {
    expect(getEntryState(pendingTicket, startsAtMs - 1)).toBe('pendingTransfer');
  });

  it('counts a pending ticket as active from the start of the event', () => {
    expect(getEntryState(pendingTicket, startsAtMs)).toBe('active');
  });

  it('ends an unused ticket with its event', () => {
    expect(getEntryState(tonightTicket, endsAtMs)).toBe('ended');
  });

  it('reports a cancelled event before the refund is made', () => {
    expect(getEntryState(cancelledEventTicket, startsAtMs)).toBe('eventCancelled');
  });
});

describe('getTransferAction', () => {
  it('offers to cancel a pending transfer', () => {
    expect(getTransferAction(pendingTicket, startsAtMs - 1)).toBe('cancel');
  });

  it('ignores a cached canShare once the event has started', () => {
    expect(getTransferAction(tonightTicket, startsAtMs)).toBeUndefined();
  });
});

describe('listBookedEvents', () => {
  it('groups tickets and bookings by event, nearest first', () => {
    expect(listBookedEvents([laterTicket, tonightTicket], [confirmedBooking], startsAtMs)).toEqual([
      { event: tonightEvent, tickets: [tonightTicket], vipBookings: [] },
      { event: laterEvent, tickets: [laterTicket], vipBookings: [confirmedBooking] },
    ]);
  });

  it('omits a booking that is not confirmed', () => {
    expect(
      listBookedEvents([], [{ ...confirmedBooking, status: 'requested' }], startsAtMs),
    ).toEqual([]);
  });

  it('omits an event that has ended', () => {
    expect(listBookedEvents([tonightTicket], [], endsAtMs)).toEqual([]);
  });

  it('omits a cancelled event', () => {
    expect(listBookedEvents([cancelledEventTicket], [], startsAtMs)).toEqual([]);
  });
});
