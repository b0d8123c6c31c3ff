import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountStorage, useApi } from '@/api/AccountContext';
import {
  fetchEntryCodes,
  isEntryRefusal,
  readEntryCodeIndex,
  readEntryCodes,
  replaceEntryCodeIndex,
  saveEntryCodes,
} from '@/api/entryCodes';
import { listEntries, type Entry } from '@/utils/entries';

import { useBookedEvents } from './useCheckIn';
import { getStoredEntryCodesKey } from './useEntryCode';
import { useImagePrefetch } from './useImagePrefetch';

/** At up to 64 KB each, this many fit beside the query cache in Android's 6 MB of AsyncStorage. */
export const MAXIMUM_STORED_ENTRY_COUNT = 50;

/** Keeps the codes and flyers of the guest's nearest entries on the phone, for a door without signal. */
export function useEntryCodePrefetch(): void {
  const { data: bookedEvents, isComplete } = useBookedEvents();
  const entries = bookedEvents && listEntries(bookedEvents).slice(0, MAXIMUM_STORED_ENTRY_COUNT);
  useCodePrefetch(entries, isComplete);
  useImagePrefetch(
    entries?.flatMap(({ event: { flyer } }) => [flyer?.thumbnailPath, flyer?.path]) ?? [],
  );
}

/** While `isComplete` is false, `entries` may lack some that the guest holds, so nothing is deleted. */
function useCodePrefetch(entries: Entry[] | undefined, isComplete: boolean): void {
  const api = useApi();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();

  async function prefetchCodes(entry: Entry, signal: AbortSignal): Promise<void> {
    const storedCodes = await readEntryCodes(storage, entry.id);
    if (storedCodes?.qrRevision === entry.qrRevision) return;
    try {
      const codes = await fetchEntryCodes(api, entry);
      if (signal.aborted) return;
      await saveEntryCodes(storage, entry.id, codes);
      await queryClient.invalidateQueries({ queryKey: getStoredEntryCodesKey(entry.id) });
    } catch (error) {
      if (!isEntryRefusal(error)) throw error;
    }
  }

  // As a query, the prefetch waits for a connection, retries with backoff, and restarts with a new key.
  useQuery({
    queryKey: [
      'entry-code-prefetch',
      isComplete,
      entries?.map(({ id, qrRevision }) => [id, qrRevision]),
    ],
    async queryFn({ signal }) {
      const retainedIds = isComplete ? [] : await readEntryCodeIndex(storage);
      await replaceEntryCodeIndex(storage, [
        ...retainedIds,
        ...(entries ?? []).map(({ id }) => id),
      ]);
      // One at a time, so that a weak connection completes the nearest event first.
      for (const entry of entries ?? []) {
        if (!signal.aborted) await prefetchCodes(entry, signal);
      }
      return null;
    },
    enabled: entries !== undefined,
    retry: true,
    gcTime: 0,
  });
}
