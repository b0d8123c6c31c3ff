import { selectIsOnline, useConnectivityStore } from '@/stores/connectivity';

export const useIsOnline = (): boolean => useConnectivityStore(selectIsOnline);
