import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/useIsOnline';
import { HEADER_HEIGHT } from '@/theme/metrics';

import { getOfflineBannerHeight } from './OfflineBanner';

/** Returns how far a StackScreen's header reaches down, including the status bar and the offline banner. */
export function useHeaderHeight(): number {
  const { fontScale } = useWindowDimensions();
  const bannerHeight = useIsOnline() ? 0 : getOfflineBannerHeight(fontScale);
  return useSafeAreaInsets().top + bannerHeight + HEADER_HEIGHT;
}
