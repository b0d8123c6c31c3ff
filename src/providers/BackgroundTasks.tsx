import { useCurrentUserSync } from '@/hooks/useAuthentication';
import { useEntryCodePrefetch } from '@/hooks/useEntryCodePrefetch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useUnfinishedPurchases } from '@/hooks/useUnfinishedPurchases';

/** Runs what a signed-in account needs, whichever screen is open. */
export function BackgroundTasks() {
  useCurrentUserSync();
  useEntryCodePrefetch();
  useLiveUpdates();
  useUnfinishedPurchases();
  return null;
}
