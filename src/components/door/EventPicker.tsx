import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { DoorEvent } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay, formatTime } from '@/utils/time';

/** What the header's back button, title and torch take. */
const RESERVED_HEADER_WIDTH = 212;
/** An enlarged title shrinks to fit, but not back to its normal size. */
const LARGE_TEXT_RESERVED_HEADER_WIDTH = 226;

export function EventPill({ title, onPress }: Readonly<{ title: string; onPress: () => void }>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const reservedWidth = fontScale > 1 ? LARGE_TEXT_RESERVED_HEADER_WIDTH : RESERVED_HEADER_WIDTH;
  return (
    <Touchable
      role="button"
      label={t('door.selectedEvent', { title })}
      onPress={onPress}
      hitSlop={2}
      flexDirection="row"
      alignItems="center"
      gap="$xs"
      minHeight={40}
      maxWidth={width - reservedWidth}
      paddingLeft={14}
      paddingRight="$sm"
      borderRadius="$full"
      backgroundColor="$surface"
    >
      <Text variant="captionStrong" numberOfLines={1} flexShrink={1}>
        {title}
      </Text>
      <Icon name="expand-more" size={20} />
    </Touchable>
  );
}

interface EventSheetProps {
  doorEvents: readonly DoorEvent[];
  eventId: string | undefined;
  onChange: (eventId: string) => void;
  onClose: () => void;
}

export function EventSheet({ doorEvents, eventId, onChange, onClose }: Readonly<EventSheetProps>) {
  const { t } = useTranslation();
  const options = doorEvents.map(({ event, isTonight }) => ({
    value: event.id,
    label: event.title,
    description: [
      isTonight ? t('common.tonight') : formatDay(event.startsAt, event.timeZone),
      formatTime(event.startsAt, event.timeZone),
      event.venueName,
    ].join(' · '),
  }));
  return (
    <OptionSheet
      title={t('door.chooseEvent')}
      options={options}
      value={eventId}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
