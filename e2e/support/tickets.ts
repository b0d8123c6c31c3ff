import { readData } from '@/api/readData';

import type { Club } from './club';
import { createIdempotencyHeader, type Account } from './DevServer';
import { expect } from './fixtures';
import { decodeQrPicture, type Phone } from './Phone';

/** Submits what a camera decodes from `picture` as the door's scanner does, and returns the outcome. */
export function scanPicture({ admin, event }: Club, picture: Buffer) {
  const qrPayload = decodeQrPicture(picture);
  if (!qrPayload) throw new Error('picture contains no decodable QR code');
  return readData(
    admin.api.POST('/staff/scan', {
      params: { header: createIdempotencyHeader() },
      body: { eventId: event.id, qrPayload },
    }),
  );
}

export async function offerTicket(sender: Account, ticketId: string, email: string) {
  await sender.api.POST('/tickets/{id}/transfer', {
    params: { path: { id: ticketId } },
    body: { email },
  });
}

/** Books a table for 5 with a deposit of 50 EUR from the guest's wallet, and approves it. */
export async function createConfirmedBooking(guest: Account, club: Club, name = 'Moon Booth') {
  const { admin, venue, event } = club;
  const area = await readData(
    admin.api.POST('/admin/vip-areas', {
      body: {
        venueId: venue.id,
        name,
        capacity: 6,
        minSpendCents: 35_000,
        depositCents: 5000,
        isActive: true,
      },
    }),
  );
  const { booking } = await readData(
    guest.api.POST('/vip-bookings', {
      params: { header: createIdempotencyHeader() },
      body: {
        eventId: event.id,
        areaId: area.id,
        partySize: 5,
        note: '',
        method: 'wallet',
        expectedDepositCents: 5000,
      },
    }),
  );
  await admin.api.POST('/admin/vip-bookings/{id}/approve', {
    params: { path: { id: booking.id } },
  });
  return booking;
}

/** Waits until the phone has stored the entry and its codes, so that both outlive a restart. */
export async function waitUntilEntryStored({ page }: Phone, entryId: string): Promise<void> {
  const isStored = (id: string) => {
    const keys = Object.keys(localStorage);
    const cacheKeys = keys.filter((key) => key.endsWith(':query-cache'));
    return (
      keys.some((key) => key.endsWith(`:entry-codes:${id}`)) &&
      cacheKeys.some((key) => localStorage.getItem(key)?.includes(id))
    );
  };
  await expect.poll(() => page.evaluate(isStored, entryId)).toBe(true);
}
