import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { Button } from '@/components/ui/Button';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBookableEvents } from '@/hooks/useBookableEvents';
import { formatDay } from '@/utils/time';

interface VipEventPickerProps {
  selectedEventId: string;
  onSelect: (eventId: string) => void;
  onClose: () => void;
}

export function VipEventPicker({
  selectedEventId,
  onSelect,
  onClose,
}: Readonly<VipEventPickerProps>) {
  const { t } = useTranslation();
  const { query, events } = useBookableEvents();

  function renderOption(event: EventSummary) {
    const detail = `${formatDay(event.startsAt, event.timeZone)} · ${event.venueName}`;
    const isChecked = event.id === selectedEventId;
    return (
      <OptionCard
        key={event.id}
        label={`${event.title}, ${detail}`}
        isChecked={isChecked}
        onPress={() => {
          onSelect(event.id);
          onClose();
        }}
      >
        <FlyerThumbnail event={event} width={40} />
        <YStack flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        </YStack>
        <RadioMark isChecked={isChecked} />
      </OptionCard>
    );
  }

  return (
    <Sheet title={t('vip.chooseEvent')} onClose={onClose}>
      <QueryState query={query}>
        {() => (
          <YStack role="radiogroup" gap="$sm">
            {events.map(renderOption)}
            {events.length === 0 && <Text color="muted">{t('vip.noEventsMessage')}</Text>}
          </YStack>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          label={t('vip.moreEvents')}
          variant="secondary"
          size="medium"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
