import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { AccountContext } from '@/api/AccountContext';
import { createAccountStorage, eraseOtherAccounts } from '@/api/accountStorage';
import { createApiClient } from '@/api/client';
import { createPersistOptions, createQueryClient } from '@/api/queryCache';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/session';
import { useToastStore } from '@/stores/toast';

interface AccountProviderProps {
  userId: string | undefined;
  children: ReactNode;
}

/** Owns one account's client, cache and storage. Key it by `userId`, so that none of them outlives the account. */
export function AccountProvider({ userId, children }: Readonly<AccountProviderProps>) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [resources] = useState(() => ({
    api: createApiClient(services, userId),
    storage: createAccountStorage(userId),
  }));
  const [persistOptions] = useState(() =>
    createPersistOptions(resources.storage, services.appVersion),
  );

  useEffect(() => {
    services.crashReporter.setUserId(userId);
    eraseOtherAccounts(userId).catch(services.crashReporter.reportError);
    if (!userId) services.reminderScheduler.cancelAll().catch(services.crashReporter.reportError);
  }, [services, userId]);

  // Synchronous with the sign-out, so that a toast which confirms the sign-out is kept.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (session?.user.id !== userId) useToastStore.setState({ toast: null });
      }),
    [userId],
  );

  return (
    <AccountContext value={resources}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RestoredCacheGate>{children}</RestoredCacheGate>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

/** Waits for the stored cache, so that the first screen opens with its content. */
function RestoredCacheGate({ children }: Readonly<{ children: ReactNode }>) {
  useConnectivityMonitor();
  return useIsRestoring() ? null : children;
}
