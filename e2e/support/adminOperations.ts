import { readData } from '@/api/readData';
import type { VipArea } from '@/api/schema';

import type { Club } from './club';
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
