import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getServerTimeMs, useServerClockStore } from '@/stores/serverClock';
import { MINUTE_MS } from '@/utils/time';

const CHECK_INTERVAL_MS = 1000;

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  const unsubscribeFromOffset = useServerClockStore.subscribe(onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromOffset();
  };
}

/** Returns the server's time, rounded down to `stepMs`, and re-renders only when that value changes. */
export function useServerTime(stepMs = MINUTE_MS): number {
  return useSyncExternalStore(subscribe, () => Math.floor(getServerTimeMs() / stepMs) * stepMs);
}
