import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The Date header has whole seconds, so a smaller difference is noise. */
const OFFSET_TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of the phone's. It is stored, because entry codes need it offline. */
export const useServerClockStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'server-clock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getServerTimeMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

export function recordServerTime(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getServerTimeMs()) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs: serverTimeMs - Date.now() });
  }
}
