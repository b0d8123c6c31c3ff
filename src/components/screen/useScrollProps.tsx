import { use, useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { BottomInsetContext } from './ScreenFrame';

/** Returns the gutters, keyboard handling and pull to refresh that ScreenScroll and ScreenList share. */
export function useScrollProps(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const bottomInset = use(BottomInsetContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + spacing.lg,
    },
    // Offline, the refetch waits for the connection, and the banner says so in place of the spinner.
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={colors.accent}
        colors={[colors.primary]}
      />
    ),
  } as const;
}
