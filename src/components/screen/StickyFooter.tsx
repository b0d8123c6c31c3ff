import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YStack } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';

/** Holds a screen's main action below the scrolling content, above the keyboard and the home indicator. */
export function StickyFooter({ children }: Readonly<{ children: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      gap="$md"
      paddingHorizontal="$lg"
      paddingTop="$md"
      paddingBottom={Math.max(insets.bottom, spacing.lg)}
      backgroundColor="$surface"
    >
      {children}
    </YStack>
  );
}
