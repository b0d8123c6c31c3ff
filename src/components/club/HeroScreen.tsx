import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { Image } from '@/api/schema';
import { StackScreen } from '@/components/screen/StackScreen';
import { useHeaderHeight } from '@/components/screen/useHeaderHeight';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { YStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/metrics';

import { ArtworkHero } from './ArtworkHero';

const FALLBACK_ASPECT_RATIO = 1.6;

interface HeroScreenProps {
  title: string;
  image: Image | undefined;
  aspectRatio: number;
  headerAction?: ReactNode;
  footer?: ReactNode;
  savedAtMs: number;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A pushed screen that starts with artwork. Its header turns solid once text scrolls under it. */
export function HeroScreen({
  title,
  image,
  aspectRatio,
  onRefresh,
  children,
  ...screenProps
}: Readonly<HeroScreenProps>) {
  const headerHeight = useHeaderHeight();
  const { width } = useWindowDimensions();
  const [isPastHero, setIsPastHero] = useState(false);
  // The offline banner would cover most of the artwork.
  const hasFloatingHeader = useIsOnline();
  const heroHeight = width / (image ? aspectRatio : FALLBACK_ASPECT_RATIO);
  const overlayHeight = hasFloatingHeader ? headerHeight : 0;
  return (
    <StackScreen
      {...screenProps}
      title={isPastHero ? title : undefined}
      hasFloatingHeader={hasFloatingHeader}
    >
      <HeroScrollView
        thresholdOffset={heroHeight - overlayHeight - spacing.xl}
        onThresholdChange={setIsPastHero}
        onRefresh={onRefresh}
      >
        <ArtworkHero image={image} title={title} height={heroHeight} />
        <YStack flexGrow={1} gap="$md">
          {children}
        </YStack>
      </HeroScrollView>
      {isPastHero && (
        <YStack
          position="absolute"
          top={0}
          left={0}
          right={0}
          height={overlayHeight}
          backgroundColor="$background"
        />
      )}
    </StackScreen>
  );
}

interface HeroScrollViewProps extends Pick<HeroScreenProps, 'onRefresh' | 'children'> {
  thresholdOffset: number;
  onThresholdChange: (isPastThreshold: boolean) => void;
}

/** A component of its own, because useScrollProps reads the bottom inset that StackScreen provides. */
function HeroScrollView({
  thresholdOffset,
  onThresholdChange,
  onRefresh,
  children,
}: Readonly<HeroScrollViewProps>) {
  return (
    <ScrollView
      {...useScrollProps(onRefresh)}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        onThresholdChange(nativeEvent.contentOffset.y > thresholdOffset)
      }
    >
      {children}
    </ScrollView>
  );
}
