import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths } from '@/api/queryCache';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useWaitlist = () => useApiQuery('/me/waitlist', {}, { isPersisted: true });

/** Joins the waiting list of a ticket type when called with true, and leaves it with false. */
export function useSetWaitlistEntry(ticketTypeId: string) {
  const queryClient = useQueryClient();
  const params = { path: { id: ticketTypeId } };
  return useApiMutation({
    send: (api, isJoining: boolean) =>
      isJoining
        ? api.POST('/ticket-types/{id}/waitlist', { params })
        : api.DELETE('/ticket-types/{id}/waitlist', { params }),
    // The mutation stays pending until the list is current, so the old label never shows again.
    onSuccess: () => invalidatePaths(queryClient, ['/me/waitlist']),
    invalidates: ['/events/{id}'],
  });
}
