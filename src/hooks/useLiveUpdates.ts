import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApi } from '@/api/AccountContext';
import { isQueryAffected } from '@/api/live/affectedQueries';
import { openLiveConnection } from '@/api/live/connection';
import { patchStock } from '@/api/live/patchStock';
import { createQueryRefresher } from '@/api/live/queryRefresher';
import { invalidatePaths } from '@/api/queryCache';
import type { RealtimeMessage } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/session';

import { createQueryOptions } from './useApiQuery';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

/** Applies the server's change messages to the query cache while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiUrl, createWebSocket, crashReporter } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [refreshQuery] = useState(() => createQueryRefresher(queryClient));

  const applyMessage = useEffectEvent((message: RealtimeMessage) => {
    const { topic, eventId, stock } = message;
    if (topic === 'stock' && eventId && stock) {
      const parameters = { path: { id: eventId } };
      const options = createQueryOptions(api, '/events/{id}', parameters, { isPersisted: true });
      patchStock(queryClient, options, eventId, stock).catch(crashReporter.reportError);
    }
    for (const query of queryClient.getQueryCache().getAll()) {
      if (isQueryAffected(query, message)) refreshQuery(query);
    }
  });

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    return openLiveConnection({
      apiUrl,
      createWebSocket,
      token,
      onMessage: (message) => applyMessage(message),
      // The HTTP client ends the session when this request is refused too.
      onUnauthenticated: () => void invalidatePaths(queryClient, ['/me']),
    });
  }, [apiUrl, createWebSocket, queryClient, token, isOnline, isForeground]);
}
