import { useQuery } from '@tanstack/react-query';

import { useAccountStorage, useApi } from '@/api/AccountContext';
import { fetchEntryCodes, isEntryRefusal, readEntryCodes, type EntryCodes } from '@/api/entryCodes';
import type { Entry } from '@/utils/entries';
import { findNextSeriesStartMs, QR_ROTATION_MS, selectQrPayload } from '@/utils/qrPayloads';

import { useIsScreenActive } from './useIsScreenActive';
import { useServerTime } from './useServerTime';

const REFETCH_INTERVAL_MS = 3000;

export const getStoredEntryCodesKey = (entryId: string) => ['stored-entry-codes', entryId];

/** Returns the current payload of `entry`: from the phone's storage, or from the server when that has none. */
export function useEntryCode(entry: Entry) {
  const api = useApi();
  const storage = useAccountStorage();
  const isScreenActive = useIsScreenActive();
  const nowMs = useServerTime(QR_ROTATION_MS);

  // Requiring the next payload too starts a fetch before the code on screen runs out.
  const isSufficient = (codes: EntryCodes | null | undefined) =>
    codes?.qrRevision === entry.qrRevision &&
    [nowMs, nowMs + QR_ROTATION_MS].every((timeMs) => selectQrPayload(codes.series, timeMs));

  const storedQuery = useQuery({
    queryKey: getStoredEntryCodesKey(entry.id),
    queryFn: () => readEntryCodes(storage, entry.id),
    networkMode: 'always',
    gcTime: 0,
  });
  const fetchedQuery = useQuery({
    queryKey: ['fetched-entry-codes', entry.id, entry.qrRevision],
    queryFn: () => fetchEntryCodes(api, entry),
    enabled: isScreenActive && !storedQuery.isPending && !isSufficient(storedQuery.data),
    staleTime: ({ state }) => (isSufficient(state.data) ? Infinity : 0),
    refetchInterval: ({ state }) =>
      isSufficient(state.data) || isEntryRefusal(state.error) ? false : REFETCH_INTERVAL_MS,
    gcTime: 0,
  });

  // Codes of an earlier revision stay as the fallback: after a change of the event's times they still admit.
  const storedSeries = storedQuery.data?.series ?? [];
  return {
    payload: selectQrPayload([...(fetchedQuery.data?.series ?? []), ...storedSeries], nowMs),
    /** When the stored codes for the admission window begin, while that is still ahead. */
    storedStartMs: findNextSeriesStartMs(storedSeries, nowMs),
    isReadingStorage: storedQuery.isPending,
    error: fetchedQuery.error,
    isFetching: fetchedQuery.isFetching,
    refetch: fetchedQuery.refetch,
  };
}
