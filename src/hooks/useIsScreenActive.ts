import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

/** Whether the user can see this screen. Tabs and covered screens stay mounted. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
