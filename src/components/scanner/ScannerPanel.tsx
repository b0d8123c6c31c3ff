import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YStack } from '@/components/ui/Stack';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface ScannerPanelProps {
  fill?: ColorName;
  /** Takes all the height that its parent has left. */
  isFullHeight?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The panel at the bottom of a scanner. */
export function ScannerPanel({
  fill = 'surface',
  isFullHeight,
  footer,
  children,
}: Readonly<ScannerPanelProps>) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      flexGrow={isFullHeight ? 1 : 0}
      flexShrink={1}
      paddingTop={children ? '$xl' : '$sm'}
      paddingBottom={Math.max(insets.bottom, spacing.lg)}
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
      backgroundColor={`$${fill}`}
    >
      <ScrollView alwaysBounceVertical={false}>
        <YStack paddingHorizontal="$xl">{children}</YStack>
      </ScrollView>
      {footer ? (
        <YStack gap="$md" paddingHorizontal="$xl" paddingTop="$lg">
          {footer}
        </YStack>
      ) : null}
    </YStack>
  );
}
