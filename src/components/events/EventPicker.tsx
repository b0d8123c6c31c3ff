import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEventDay } from '@/hooks/useEventDay';
import { useEvents } from '@/hooks/useEvents';

import { FlyerThumbnail } from './EventBanner';

interface EventPickerProps {
  /** The ID of the selected event. */
  value: string | undefined;
  onChange: (event: EventSummary) => void;
  onClose: () => void;
}

/** A sheet that selects an upcoming event and then closes. */
export function EventPicker({ value, onChange, onClose }: Readonly<EventPickerProps>) {
  const { t } = useTranslation();
  const query = useEvents();

  function selectEvent(event: EventSummary) {
    onChange(event);
    onClose();
  }

  return (
    <Sheet title={t('events.picker.title')} onClose={onClose}>
      <QueryState query={query} skeleton={<SkeletonList count={3} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="event" title={t('events.emptyTitle')} />
          ) : (
            <YStack role="radiogroup" gap="$sm">
              {items.map(({ event }) => (
                <EventOption
                  key={event.id}
                  event={event}
                  isChecked={event.id === value}
                  onPress={() => selectEvent(event)}
                />
              ))}
            </YStack>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          label={t(query.isFetchNextPageError ? 'common.loadMoreFailed' : 'events.picker.loadMore')}
          variant="secondary"
          size="medium"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

function EventOption({
  event,
  isChecked,
  onPress,
}: Readonly<{ event: EventSummary; isChecked: boolean; onPress: () => void }>) {
  const subtitle = `${useEventDay(event)} · ${event.venueName}`;
  return (
    <OptionCard label={`${event.title}, ${subtitle}`} isChecked={isChecked} onPress={onPress}>
      <FlyerThumbnail event={event} width={40} />
      <YStack flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </YStack>
      <RadioMark isChecked={isChecked} />
    </OptionCard>
  );
}
