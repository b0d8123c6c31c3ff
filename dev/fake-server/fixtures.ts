import type { EventSummary, Role, User, Venue } from '@/api/schema';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import testLogins from '../test-logins.json';

/** Returns the instant `offsetMs` from now. */
export const createInstant = (offsetMs: number): string =>
  new Date(Date.now() + offsetMs).toISOString();

export const users: User[] = testLogins.map(({ email, displayName, birthDate, role }, index) => ({
  id: `user-${index + 1}`,
  email,
  displayName,
  birthDate,
  role: role as Role,
  createdAt: createInstant(-90 * DAY_MS),
}));

export const getUser = (role: Role): User => users.find((user) => user.role === role)!;

export const clubVenue: Venue = {
  id: 'venue-club',
  version: 1,
  name: 'Nightjar Club',
  address: 'Kesselgasse 12, 10997 Berlin',
  hours: 'Friday and Saturday, 22:30–06:00',
  timeZone: 'Europe/Berlin',
  houseRules: 'No photos on the dance floor.',
  phone: '+49 30 23125 100',
  email: 'club@example.com',
};

export const rooftopVenue: Venue = {
  ...clubVenue,
  id: 'venue-rooftop',
  name: 'Perch Rooftop',
  address: 'Turmallee 4, 10245 Berlin',
  email: 'perch@example.com',
};

function createEvent(id: string, title: string, venue: Venue, startOffsetMs: number): EventSummary {
  return {
    id,
    title,
    status: 'published',
    doorsAt: createInstant(startOffsetMs - HOUR_MS / 2),
    startsAt: createInstant(startOffsetMs),
    endsAt: createInstant(startOffsetMs + 7 * HOUR_MS),
    venueId: venue.id,
    venueName: venue.name,
    timeZone: venue.timeZone,
  };
}

export const tonightEvent = createEvent('event-tonight', 'Slow Eclipse', clubVenue, 2 * HOUR_MS);
export const laterEvent = createEvent('event-later', 'Apricot Dusk', rooftopVenue, 7 * DAY_MS);
export const pastEvent = createEvent('event-past', 'Beam Theory', clubVenue, -7 * DAY_MS);
