import { randomUUID } from 'node:crypto';

import { readData } from '@/api/readData';
import type { VipAreaInput } from '@/api/schema';

import { buyTickets, type Club } from './club';
import { createIdempotencyHeader, type Account } from './DevServer';
import type { Phone } from './Phone';

/** Taps from the Events tab to the checkout of Slow Eclipse. */
export async function openCheckout(phone: Phone): Promise<void> {
  await phone.tap('Events', 'tab');
  await phone.tap(/Slow Eclipse/);
  await phone.tap('Get tickets');
}

/** Stops the app and keeps its storage, until `phone.start()`. */
export async function closeApp({ page }: Phone): Promise<void> {
  const emptyPageUrl = new URL('/closed', page.url()).href;
  await page.route(emptyPageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(emptyPageUrl);
}

export async function countTickets(guest: Account): Promise<number> {
  return (await readData(guest.api.GET('/tickets'))).tickets.length;
}

export async function getBalanceCents(guest: Account): Promise<number> {
  return (await readData(guest.api.GET('/wallet'))).balanceCents;
}

/** Tops up by card through the API, and returns the fake store's receipt. */
export async function topUpByCard(guest: Account, amountCents: number): Promise<string> {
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

/** Blocks an empty wallet: the store refunds a top-up that has paid for one ticket. */
export async function blockWallet(guest: Account, club: Club, topUpCents = 2000): Promise<void> {
  const receipt = await topUpByCard(guest, topUpCents);
  await buyTickets(guest, club);
  await guest.api.POST('/webhooks/app-store', { body: { signedPayload: receipt } });
}

/** By default the Moon Booth, for 6 guests with a deposit of 50 EUR. */
export function createVipArea({ admin, venue }: Club, input: Partial<VipAreaInput> = {}) {
  const defaults = { name: 'Moon Booth', capacity: 6, minSpendCents: 35_000, depositCents: 5000 };
  return readData(
    admin.api.POST('/admin/vip-areas', {
      body: { ...defaults, venueId: venue.id, isActive: true, ...input },
    }),
  );
}

/** Requests an area for 2 guests, with the deposit from the guest's wallet. */
export async function requestVipArea(
  guest: Account,
  { event }: Club,
  area: { id: string; depositCents: number },
) {
  const { booking } = await readData(
    guest.api.POST('/vip-bookings', {
      params: { header: createIdempotencyHeader() },
      body: {
        eventId: event.id,
        areaId: area.id,
        partySize: 2,
        note: '',
        method: 'wallet',
        expectedDepositCents: area.depositCents,
      },
    }),
  );
  return booking;
}
