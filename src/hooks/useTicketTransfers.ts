import { useQueryClient } from '@tanstack/react-query';

import type { Ticket, TicketOverview } from '@/api/schema';

import { useApiMutation } from './useApiMutation';

const TICKET_PATHS = ['/tickets', '/tickets/past', '/tickets/{id}'] as const;

const replaceTicket = (overview: TicketOverview, ticket: Ticket): TicketOverview => ({
  ...overview,
  tickets: overview.tickets.map((other) => (other.id === ticket.id ? ticket : other)),
});

const removeOffer = (overview: TicketOverview, ticketId: string): TicketOverview => ({
  ...overview,
  offers: overview.offers.filter((offer) => offer.ticketId !== ticketId),
});

/** Applies a write's result to the cached tickets, so that it shows even when the refetch fails. */
function useOverviewUpdate() {
  const queryClient = useQueryClient();
  return (update: (overview: TicketOverview) => TicketOverview) =>
    queryClient.setQueriesData<TicketOverview>(
      { queryKey: ['/tickets'] },
      (overview) => overview && update(overview),
    );
}

export function useOfferTicket(id: string) {
  const updateOverview = useOverviewUpdate();
  return useApiMutation({
    send: (api, email: string) =>
      api.POST('/tickets/{id}/transfer', { params: { path: { id } }, body: { email } }),
    invalidates: TICKET_PATHS,
    onSuccess: (ticket) => updateOverview((overview) => replaceTicket(overview, ticket)),
  });
}

export function useCancelTransfer(id: string) {
  const updateOverview = useOverviewUpdate();
  return useApiMutation({
    send: (api) => api.POST('/tickets/{id}/cancel', { params: { path: { id } } }),
    invalidates: TICKET_PATHS,
    onSuccess: (ticket) => updateOverview((overview) => replaceTicket(overview, ticket)),
  });
}

export function useAcceptOffer(id: string) {
  const updateOverview = useOverviewUpdate();
  return useApiMutation({
    send: (api) => api.POST('/tickets/{id}/accept', { params: { path: { id } } }),
    invalidates: TICKET_PATHS,
    onSuccess: (ticket) =>
      updateOverview((overview) => ({
        ...removeOffer(overview, id),
        tickets: [...overview.tickets.filter((other) => other.id !== ticket.id), ticket],
      })),
  });
}

export function useDeclineOffer(id: string) {
  const updateOverview = useOverviewUpdate();
  return useApiMutation({
    send: (api) => api.POST('/tickets/{id}/decline', { params: { path: { id } } }),
    invalidates: TICKET_PATHS,
    onSuccess: () => updateOverview((overview) => removeOffer(overview, id)),
  });
}
