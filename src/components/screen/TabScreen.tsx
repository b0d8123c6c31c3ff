import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HEADER_HEIGHT, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  /** Text, or an element such as the wordmark. */
  title: ReactNode;
  headerAction?: ReactNode;
  savedAtMs?: number;
  children: ReactNode;
}

/** The scaffold of a tab's root. Its child is usually a ScreenScroll or a ScreenList. */
export function TabScreen({ title, headerAction, savedAtMs, children }: Readonly<TabScreenProps>) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame bottomInset={Math.max(insets.bottom, spacing.lg) + TAB_BAR_HEIGHT}>
      <YStack paddingTop={insets.top}>
        <OfflineBanner savedAtMs={savedAtMs} />
        <XStack alignItems="center" gap="$sm" minHeight={HEADER_HEIGHT} paddingHorizontal="$lg">
          <YStack flex={1}>
            {typeof title === 'string' ? (
              <Text role="heading" variant="tabTitle" numberOfLines={1}>
                {title}
              </Text>
            ) : (
              title
            )}
          </YStack>
          {headerAction}
        </XStack>
      </YStack>
      {children}
    </ScreenFrame>
  );
}
