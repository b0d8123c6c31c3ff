import { create } from 'zustand';

interface Connectivity {
  /** What the operating system reports. It is also true on Wi-Fi without internet. */
  hasNetwork: boolean;
  /** False from a request that got no response until the next one that does. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export const selectIsOnline = (state: Connectivity): boolean =>
  state.hasNetwork && state.isServerReachable;
