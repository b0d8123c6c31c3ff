import type { ReactNode } from 'react';

import type { EventSummary } from '@/api/schema';
import { Artwork, TintedBackdrop } from '@/components/ui/Artwork';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEventDay } from '@/hooks/useEventDay';
import { formatTime } from '@/utils/time';

const FLYER_ASPECT_RATIO = 4 / 5;

interface EventBannerProps {
  event: EventSummary;
  /** Replaces the day and time. */
  overline?: string;
  /** Replaces the venue. */
  subtitle?: string;
  flyerWidth?: number;
  trailing?: ReactNode;
}

/** Names the event that a screen is about, on a tinted copy of its flyer. */
export function EventBanner({
  event,
  overline,
  subtitle = event.venueName,
  flyerWidth = 52,
  trailing,
}: Readonly<EventBannerProps>) {
  const day = useEventDay(event);
  return (
    <Theme name="dark">
      <XStack borderRadius="$card" overflow="hidden" alignItems="center">
        <TintedBackdrop image={event.flyer} />
        <XStack flex={1} alignItems="center" gap="$md" padding="$md">
          <FlyerThumbnail event={event} width={flyerWidth} />
          <YStack flex={1} gap={2}>
            <Text variant="overline">
              {overline ?? `${day} · ${formatTime(event.startsAt, event.timeZone)}`}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          </YStack>
        </XStack>
        {trailing}
      </XStack>
    </Theme>
  );
}

export function FlyerThumbnail({
  event,
  width = 52,
}: Readonly<{ event: Pick<EventSummary, 'flyer'>; width?: number }>) {
  return (
    <Artwork
      image={event.flyer}
      width={width}
      height={width / FLYER_ASPECT_RATIO}
      borderRadius="$thumbnail"
    />
  );
}
