import { randomUUID } from 'node:crypto';

import { readData } from '@/api/readData';
import type { VipArea } from '@/api/schema';

import { buyTickets, type Club } from './club';
import { createIdempotencyHeader, type Account } from './DevServer';

/** Creates an area for 6 with a deposit of €100. */
export function createBooth({ admin, venue }: Club, name = 'Booth 1'): Promise<VipArea> {
  return readData(
    admin.api.POST('/admin/vip-areas', {
      body: {
        venueId: venue.id,
        name,
        capacity: 6,
        minSpendCents: 40000,
        depositCents: 10000,
        isActive: true,
      },
    }),
  );
}

export async function requestBooth(guest: Account, { event }: Club, area: VipArea, note = '') {
  await guest.api.POST('/vip-bookings', {
    params: { header: createIdempotencyHeader() },
    body: {
      eventId: event.id,
      areaId: area.id,
      partySize: 4,
      note,
      method: 'wallet',
      expectedDepositCents: area.depositCents,
    },
  });
}

export const getPayCode = async (guest: Account): Promise<string> =>
  (await readData(guest.api.GET('/wallet/pay-code'))).qrPayload;

/** Tops up `amountCents` through the App Store, and returns the receipt. */
async function topUpByAppStore(guest: Account, amountCents: number): Promise<string> {
  const { id, productId, quantity } = await readData(
    guest.api.POST('/wallet/topup', {
      params: { header: createIdempotencyHeader() },
      body: { amountCents },
    }),
  );
  const receipt = JSON.stringify({ transactionId: randomUUID(), orderId: id, productId, quantity });
  await guest.api.POST('/orders/{id}/receipt', {
    params: { path: { id } },
    body: { provider: 'appStore', receipt },
  });
  return receipt;
}

/** Spends a top-up on a ticket, and has the fake App Store refund it. The guest owes the ticket's price. */
export async function blockWallet(guest: Account, club: Club): Promise<void> {
  const receipt = await topUpByAppStore(guest, club.ticketType.priceCents);
  await buyTickets(guest, club);
  await guest.api.POST('/webhooks/app-store', { body: { signedPayload: receipt } });
}
