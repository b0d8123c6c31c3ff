import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { YStack } from '@/components/ui/Stack';

import { useScrollProps } from './useScrollProps';

interface ScreenScrollProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters and a card gap between its children. */
export function ScreenScroll({ onRefresh, children }: Readonly<ScreenScrollProps>) {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <YStack flexGrow={1} gap="$md">
        {children}
      </YStack>
    </ScrollView>
  );
}
