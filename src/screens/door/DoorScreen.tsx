import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoorScanner } from '@/components/door/DoorScanner';
import { EventSheet } from '@/components/door/EventPicker';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDoorEvents } from '@/hooks/useDoor';
import type { ScreenProps } from '@/navigation/types';

const skeleton = (
  <>
    <Skeleton width={240} height={240} alignSelf="center" marginVertical={96} />
    <Skeleton height={220} />
  </>
);

export function DoorScreen({ navigation }: Readonly<ScreenProps<'Door'>>) {
  const { t } = useTranslation();
  const { query, doorEvents, selectedEvent, selectEvent } = useDoorEvents();
  const [isChoosingEvent, setIsChoosingEvent] = useState(false);

  function renderWithoutEvent() {
    if (!doorEvents) return <QueryFallback query={query} skeleton={skeleton} />;
    return doorEvents.length === 0 ? (
      <EmptyState
        icon="event-busy"
        title={t('door.noEventsTitle')}
        message={t('door.noEventsMessage')}
        action={{
          label: t('door.checkAgain'),
          isLoading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    ) : (
      <EmptyState
        icon="bedtime"
        title={t('door.noEventTonight')}
        message={t('door.noEventTonightMessage')}
        action={{ label: t('door.chooseEvent'), onPress: () => setIsChoosingEvent(true) }}
      />
    );
  }

  return (
    <>
      {selectedEvent ? (
        <DoorScanner
          key={selectedEvent.event.id}
          doorEvent={selectedEvent}
          isEnabled={!isChoosingEvent}
          onChooseEvent={() => setIsChoosingEvent(true)}
          onFindGuest={() => {
            const { id, timeZone } = selectedEvent.event;
            navigation.navigate('Attendees', { eventId: id, timeZone });
          }}
        />
      ) : (
        <StackScreen title={t('door.title')}>
          <ScreenScroll>{renderWithoutEvent()}</ScreenScroll>
        </StackScreen>
      )}
      {isChoosingEvent && doorEvents && (
        <EventSheet
          doorEvents={doorEvents}
          eventId={selectedEvent?.event.id}
          onChange={selectEvent}
          onClose={() => setIsChoosingEvent(false)}
        />
      )}
    </>
  );
}
