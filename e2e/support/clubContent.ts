import { readData } from '@/api/readData';
import { HOUR_MS } from '@/utils/time';

import type { Club } from './club';

interface SetOptions {
  name: string;
  floor: string;
  /** Hours after the event's start. */
  startHour: number;
  endHour: number;
}

/** Creates a DJ with one set at the club's event. */
export async function addDjSet(
  { admin, event }: Club,
  { name, floor, startHour, endHour }: SetOptions,
) {
  const dj = await readData(
    admin.api.POST('/admin/djs', {
      body: {
        name,
        bio: `${name} has played here since the first night.`,
        genres: ['Techno', 'House'],
      },
    }),
  );
  const createInstant = (hour: number) =>
    new Date(Date.parse(event.startsAt) + hour * HOUR_MS).toISOString();
  await admin.api.POST('/admin/slots', {
    params: { query: { eventId: event.id } },
    body: {
      djId: dj.id,
      floor,
      startsAt: createInstant(startHour),
      endsAt: createInstant(endHour),
    },
  });
  return dj;
}

/** Publishes an event without ticket types, at the times of the club's event. */
export async function addEvent({ admin, event }: Club, title: string, venueId = event.venueId) {
  const { doorsAt, startsAt, endsAt } = event;
  const body = {
    venueId,
    title,
    doorsAt,
    startsAt,
    endsAt,
    dressCode: '',
    description: '',
    isPublished: true,
  };
  return (await readData(admin.api.POST('/admin/events', { body }))).event;
}

export function addVenue({ admin, venue }: Club, name: string) {
  const { address, timeZone, hours, houseRules, phone, email } = venue;
  return readData(
    admin.api.POST('/admin/venues', {
      body: { name, address, timeZone, hours, houseRules, phone, email },
    }),
  );
}
