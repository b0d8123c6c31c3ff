import type { EntryReference, ScanInput } from '@/api/schema';

import { useIdempotentMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';
import { useRememberedId } from './useRememberedId';

export const MINIMUM_SEARCH_LENGTH = 2;

/** Colleagues admit guests too, so the counts are polled. */
const POLL_INTERVAL_MS = 15_000;

const ADMISSION_PATHS = [
  '/staff/events',
  '/staff/events/{id}/admissions',
  '/staff/events/{id}/attendees',
] as const;

/** Selects the event that was chosen on this screen, or else tonight's; of several, the one chosen last. */
export function useDoorEvents() {
  const isActive = useIsScreenActive();
  const query = useApiQuery('/staff/events', {}, { enabled: isActive });
  const { selectedId, rememberedId, isRestoring, selectId } = useRememberedId('door-event');
  const doorEvents = isRestoring ? undefined : query.data;
  const selectedEvent =
    doorEvents?.find(({ event }) => event.id === selectedId) ??
    doorEvents?.find(({ event, isTonight }) => isTonight && event.id === rememberedId) ??
    doorEvents?.find(({ isTonight }) => isTonight);
  return { query, doorEvents, selectedEvent, selectEvent: selectId };
}

export function useAdmissionCounts(eventId: string) {
  return useApiQuery(
    '/staff/events/{id}/admissions',
    { path: { id: eventId } },
    { refetchInterval: useIsScreenActive() && POLL_INTERVAL_MS },
  );
}

export function useEntryScan() {
  return useIdempotentMutation({
    send: (api, body: ScanInput, header) => api.POST('/staff/scan', { params: { header }, body }),
    invalidates: ADMISSION_PATHS,
  });
}

export function useAttendeeSearch(eventId: string, search: string) {
  return useApiQuery(
    '/staff/events/{id}/attendees',
    { path: { id: eventId }, query: { search } },
    { enabled: search.length >= MINIMUM_SEARCH_LENGTH, keepsPreviousData: true, staleTime: 0 },
  );
}

export function useManualCheckIn(eventId: string) {
  return useIdempotentMutation({
    send: (api, body: EntryReference, header) =>
      api.POST('/staff/events/{id}/check-in', { params: { path: { id: eventId }, header }, body }),
    invalidates: ADMISSION_PATHS,
  });
}

export function useCheckInUndo(eventId: string) {
  return useIdempotentMutation({
    send: (api, body: EntryReference, header) =>
      api.POST('/staff/events/{id}/undo-check-in', {
        params: { path: { id: eventId }, header },
        body,
      }),
    invalidates: ADMISSION_PATHS,
  });
}
