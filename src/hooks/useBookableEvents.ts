import { usePagedQuery } from './useApiQuery';
import { useServerTime } from './useServerTime';

/** Lists the events that have not started, since only those take VIP requests. */
export function useBookableEvents() {
  const query = usePagedQuery('/events', {}, { isPersisted: true });
  const nowMs = useServerTime();
  const events = (query.data ?? [])
    .map(({ event }) => event)
    .filter((event) => Date.parse(event.startsAt) > nowMs);
  return { query, events };
}
