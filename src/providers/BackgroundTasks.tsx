import { useCurrentUserSync } from '@/hooks/useAuthentication';
import { useEntryCodePrefetch } from '@/hooks/useEntryCodePrefetch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useOfflineCacheWarmup } from '@/hooks/useOfflineCacheWarmup';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useUnfinishedPurchases } from '@/hooks/useUnfinishedPurchases';

/** Runs what a signed-in account needs, whichever screen is open. */
export function BackgroundTasks() {
  useCurrentUserSync();
  useEntryCodePrefetch();
  useLiveUpdates();
  useOfflineCacheWarmup();
  useReminderSync();
  useUnfinishedPurchases();
  return null;
}
