import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { YStack } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';

import { useScrollProps } from './useScrollProps';

interface ScreenScrollProps {
  /** Artwork above the content, from edge to edge. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters and a card gap between its children. */
export function ScreenScroll({ hero, onRefresh, children }: Readonly<ScreenScrollProps>) {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      {hero ? (
        <YStack marginHorizontal={-spacing.lg} marginTop={-spacing.xs}>
          {hero}
        </YStack>
      ) : null}
      <YStack flexGrow={1} gap="$md">
        {children}
      </YStack>
    </ScrollView>
  );
}
