import { useNavigation } from '@react-navigation/native';

import type { EventSummary } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { FlyerThumbnail } from './EventBanner';

interface EventRowProps {
  event: EventSummary;
  overline?: string;
  subtitle: string;
  flyerWidth?: number;
}

/** A row that opens an event. */
export function EventRow({ event, overline, subtitle, flyerWidth }: Readonly<EventRowProps>) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="button"
      label={[event.title, overline, subtitle].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      paddingVertical="$sm"
    >
      <FlyerThumbnail event={event} width={flyerWidth} />
      <YStack flex={1}>
        {overline ? (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </YStack>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
