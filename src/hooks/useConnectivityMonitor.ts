import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/AccountContext';
import { useConnectivityStore } from '@/stores/connectivity';

import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

const PROBE_INTERVAL_MS = 2000;

// NetInfo would poll a third party's host. The probe below asks our own server instead.
configure({ reachabilityShouldRun: () => false });

/** Tracks whether the server can be reached, and makes queries refetch on reconnect and on foreground. */
export function useConnectivityMonitor(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);

  useEffect(
    () =>
      addEventListener(({ isConnected }) =>
        useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
      ),
    [],
  );
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (isOnline || !hasNetwork || !isForeground) return;
    // Probes never overlap: an earlier one's timeout would undo a later one's success.
    let isProbing = false;
    const timer = setInterval(async () => {
      if (isProbing) return;
      isProbing = true;
      // The client records the outcome of each request in the connectivity store.
      await api.GET('/healthz').catch(() => {});
      isProbing = false;
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline, hasNetwork, isForeground]);
}
