import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { EventListItem } from '@/api/schema';
import { Artwork } from '@/components/ui/Artwork';
import { Perforation } from '@/components/ui/Perforation';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEventDay } from '@/hooks/useEventDay';
import { formatAvailability, formatLowestPrice } from '@/utils/sale';
import { formatTime } from '@/utils/time';

import { AvailabilityLabel } from './AvailabilityLabel';

export const EVENT_CARD_HEIGHT = 145;
const FLYER_WIDTH = 116;
/** Below this window width, divided by the font scale, the large title breaks inside words. */
const LARGE_TITLE_MINIMUM_WIDTH = 350;

export function EventCard({
  item: { event, sale },
  onPress,
}: Readonly<{ item: EventListItem; onPress: () => void }>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < LARGE_TITLE_MINIMUM_WIDTH;
  const start = `${useEventDay(event)} · ${formatTime(event.startsAt, event.timeZone)}`;
  const price = formatLowestPrice(t, sale);
  const label = [event.title, start, event.venueName, price, formatAvailability(t, sale)];
  return (
    <Touchable
      role="button"
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      flexDirection="row"
      minHeight={EVENT_CARD_HEIGHT}
      borderRadius="$card"
      backgroundColor="$surface"
      overflow="hidden"
    >
      <Artwork image={event.flyer} fit="contain" width={FLYER_WIDTH} />
      <Perforation direction="vertical" />
      <YStack flex={1} justifyContent="space-between" gap="$sm" padding="$lg">
        <YStack gap={2}>
          <Text variant="overline" color="accent">
            {start}
          </Text>
          <Text variant={isCompact ? 'heading' : 'cardTitle'} numberOfLines={isCompact ? 3 : 2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {event.venueName}
          </Text>
        </YStack>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
          {price ? <Text variant="amount">{price}</Text> : null}
          <AvailabilityLabel {...sale} />
        </XStack>
      </YStack>
    </Touchable>
  );
}
