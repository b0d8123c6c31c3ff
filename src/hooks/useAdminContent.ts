import { useQueryClient } from '@tanstack/react-query';

import type { AdminResource } from '@/api/adminResource';
import { eventResource, faqEntryResource } from '@/api/adminResources';
import type { ApiClient } from '@/api/client';
import { invalidatePaths } from '@/api/queryCache';
import type { AdminEvent, EventPeriod } from '@/api/schema';
import { getPhoneTimeZone } from '@/utils/time';

import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';
import { useVenues } from './useVenues';

export const useAdminEvents = (period: EventPeriod, search = '') =>
  usePagedQuery(
    '/admin/events',
    { query: { period, search: search || undefined } },
    { keepsPreviousData: search !== '' },
  );

export const useAdminEvent = (id: string) => useApiQuery('/admin/events/{id}', { path: { id } });

export const useAdminPosts = () => usePagedQuery('/admin/posts', {});

export const useAdminVipAreas = () => useApiQuery('/admin/vip-areas', {});

export const useAdminRewards = () => useApiQuery('/admin/rewards', {});

export const useAdminRounds = () => usePagedQuery('/admin/rounds', {});

/** Returns the zone of the oldest venue, for posts and rounds, which belong to no venue. */
export const useClubTimeZone = (): string => useVenues().data?.[0]?.timeZone ?? getPhoneTimeZone();

/**
 * A write to `resource`. It stays pending until the source read has been refetched, so that an
 * editor that is opened right afterwards starts from the new version.
 */
export function useResourceMutation<Data, Variables = void>(
  {
    sourcePath,
    dependentPaths,
  }: Pick<AdminResource<unknown, unknown>, 'sourcePath' | 'dependentPaths'>,
  send: (api: ApiClient, variables: Variables) => Promise<{ data?: Data }>,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    send,
    invalidates: [sourcePath, ...dependentPaths],
    onSuccess: () => invalidatePaths(queryClient, [sourcePath]),
  });
}

export function useSetEventPublished(adminEvent: AdminEvent) {
  const { event, dressCode, description } = adminEvent;
  const { venueId, title, flyer, doorsAt, startsAt, endsAt } = event;
  const input = {
    venueId,
    title,
    flyerId: flyer?.id,
    doorsAt,
    startsAt,
    endsAt,
    dressCode,
    description,
  };
  return useResourceMutation(eventResource, (api, isPublished: boolean) =>
    eventResource.updateEntity(api, adminEvent, { ...input, isPublished }),
  );
}

export const useDuplicateEvent = (id: string) =>
  useApiMutation({
    send: (api) => api.POST('/admin/events/{id}/duplicate', { params: { path: { id } } }),
    invalidates: ['/admin/events', '/admin/overview'],
  });

export const useReorderFaq = () =>
  useResourceMutation(faqEntryResource, (api, entryIds: string[]) =>
    api.POST('/admin/faq/reorder', { body: { entryIds } }),
  );
