import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { EventPicker } from '@/components/events/EventPicker';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDay } from '@/utils/time';

export function ProgramEventSelector({
  event,
  onChange,
}: Readonly<{ event: EventSummary; onChange: (event: EventSummary) => void }>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const subtitle = `${formatDay(event.startsAt, event.timeZone)} · ${event.venueName}`;
  return (
    <>
      <Touchable
        role="button"
        label={t('club.program.changeEvent', { title: event.title, subtitle })}
        onPress={() => setIsPickerOpen(true)}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        padding="$sm"
        paddingRight="$md"
        borderRadius="$tile"
        backgroundColor="$surface"
      >
        <FlyerThumbnail event={event} width={36} />
        <YStack flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </YStack>
        <Icon name="expand-more" color="muted" />
      </Touchable>
      {isPickerOpen && (
        <EventPicker value={event.id} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
