import { ErrorBoundary } from '@/components/screen/ErrorBoundary';
import { useCurrentUserSync } from '@/hooks/useAuthentication';
import { useEntryCodePrefetch } from '@/hooks/useEntryCodePrefetch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useOfflineCacheWarmup } from '@/hooks/useOfflineCacheWarmup';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useUnfinishedPurchases } from '@/hooks/useUnfinishedPurchases';

const createTaskComponent = (useTask: () => void) =>
  function BackgroundTask() {
    useTask();
    return null;
  };

const taskComponents = [
  useCurrentUserSync,
  useEntryCodePrefetch,
  useLiveUpdates,
  useOfflineCacheWarmup,
  useReminderSync,
  useUnfinishedPurchases,
].map(createTaskComponent);

/** Runs what a signed-in account needs, whichever screen is open. A crash stops only its own task. */
export function BackgroundTasks() {
  return taskComponents.map((Task, index) => (
    <ErrorBoundary key={index} isSilent>
      <Task />
    </ErrorBoundary>
  ));
}
