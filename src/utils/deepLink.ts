/** A destination that something outside the app asks for. */
export type DeepLink = { type: 'event' | 'ticket'; id: string } | { type: 'transfers' | 'checkIn' };

/** Matches the end of the path, because a development client puts its own address in front. */
const PATH_PATTERN = /\/(?:events\/([\w-]+)|tickets\/([\w-]+)|transfers)\/?$/;

/** Reads nightjar://events/ID, nightjar://tickets/ID and nightjar://transfers. */
export function parseDeepLink(url: string): DeepLink | undefined {
  const match = PATH_PATTERN.exec(url.replace(/[?#].*/, ''));
  if (!match) return undefined;
  const [, eventId, ticketId] = match;
  if (eventId) return { type: 'event', id: eventId };
  return ticketId ? { type: 'ticket', id: ticketId } : { type: 'transfers' };
}
