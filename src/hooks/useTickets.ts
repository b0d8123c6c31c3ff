import { getEntryState, isTransferOpen } from '@/utils/entries';
import { hasEnded } from '@/utils/event';

import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useServerTime } from './useServerTime';

/** The guest's upcoming tickets and incoming offers, soonest first. Enabling it refetches stale data. */
export const useTickets = (enabled = true) =>
  useApiQuery('/tickets', {}, { isPersisted: true, enabled });

/** The incoming offers that can still be accepted. */
export function useOpenOffers() {
  const nowMs = useServerTime();
  const offers = useTickets().data?.offers ?? [];
  return offers.filter(({ event }) => isTransferOpen(event, nowMs));
}

/** Ended, transferred and refunded tickets, including cached ones whose event has ended since. */
export function usePastTickets(enabled = true) {
  const query = usePagedQuery('/tickets/past', {}, { isPersisted: true, staleTime: 0, enabled });
  const overviewTickets = useTickets(false).data?.tickets ?? [];
  const nowMs = useServerTime();
  const lapsedTickets = overviewTickets
    .filter(
      (ticket) =>
        hasEnded(ticket.event, nowMs) || getEntryState(ticket, nowMs) === 'eventCancelled',
    )
    .filter(({ id }) => !query.data?.some((pastTicket) => pastTicket.id === id))
    .reverse();
  const data = lapsedTickets.length > 0 ? [...lapsedTickets, ...(query.data ?? [])] : query.data;
  return { ...query, data };
}

/** One ticket in any status. It also opens offline, from the cached lists. */
export function useTicket(ticketId: string) {
  const overviewQuery = useTickets();
  const upcomingTicket = overviewQuery.data?.tickets.find(({ id }) => id === ticketId);
  const pastTicket = usePastTickets(false).data?.find(({ id }) => id === ticketId);
  const detailQuery = useApiQuery(
    '/tickets/{id}',
    { path: { id: ticketId } },
    { enabled: !upcomingTicket, staleTime: 0 },
  );
  return upcomingTicket
    ? { ...overviewQuery, data: upcomingTicket }
    : { ...detailQuery, data: detailQuery.data ?? pastTicket };
}
