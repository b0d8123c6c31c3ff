import type { Query } from '@tanstack/react-query';

import type { GetPath } from '../operations';
import type { RealtimeMessage, RealtimeTopic } from '../schema';

type PathsByTopic = Partial<Record<RealtimeTopic, readonly GetPath[]>>;

const pathsByTopic: Required<PathsByTopic> = {
  // The counts of a stock message are written into the cache instead.
  stock: [],
  event: ['/events', '/djs/{id}', '/staff/events', '/admin/events'],
  round: ['/rounds/active', '/admin/rounds'],
  admissions: ['/staff/events', '/admin/overview'],
  vipRequests: ['/admin/vip-bookings', '/admin/overview'],
  wallet: ['/wallet', '/wallet/transactions', '/wallet/pay-code', '/me/deletion'],
  tickets: ['/tickets', '/tickets/past', '/tickets/{id}', '/me/deletion'],
  vipBookings: ['/vip-bookings', '/vip-bookings/{id}', '/me/deletion'],
  vouchers: ['/vouchers'],
  notifications: ['/me/notifications', '/me/waitlist'],
};

/** Outdated only when they contain the message's `eventId`. An event message reaches every phone. */
const eventPathsByTopic: PathsByTopic = {
  stock: ['/admin/events/{id}'],
  event: [
    '/events/{id}',
    '/events/{id}/vip-areas',
    '/admin/events/{id}',
    '/posts',
    '/posts/{id}',
    '/tickets',
    '/tickets/past',
    '/tickets/{id}',
    '/vip-bookings',
    '/vip-bookings/{id}',
  ],
  admissions: ['/staff/events/{id}/admissions', '/staff/events/{id}/attendees'],
};

// The server also sends `ready` when the user's role has changed.
const livePaths = [
  '/me',
  ...Object.values(pathsByTopic),
  ...Object.values(eventPathsByTopic),
].flat();

/** Whether the key or the data of `query` contains `eventId`. */
export function referencesEvent(query: Query, eventId: string): boolean {
  return JSON.stringify([query.queryKey, query.state.data]).includes(`"${eventId}"`);
}

/** Whether `message` outdates `query`. `ready` outdates all that a missed message could have. */
export function isQueryAffected(query: Query, { type, topic, eventId }: RealtimeMessage): boolean {
  const path = query.queryKey[0] as GetPath;
  if (type === 'ready') return livePaths.includes(path);
  // A newer server may send a topic that this version lacks.
  if (!topic || !(topic in pathsByTopic)) return false;
  if (pathsByTopic[topic].includes(path)) return true;
  return Boolean(
    eventId && eventPathsByTopic[topic]?.includes(path) && referencesEvent(query, eventId),
  );
}
