import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_CARD_HEIGHT, EventCard } from '@/components/events/EventCard';
import { VenueFilter } from '@/components/events/VenueFilter';
import { ScreenList } from '@/components/screen/ScreenList';
import { TabScreen } from '@/components/screen/TabScreen';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useEvents } from '@/hooks/useEvents';
import { useVenues } from '@/hooks/useVenues';
import { isFilterActive } from '@/utils/eventFilter';

export function EventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [venueId, setVenueId] = useState<string>();
  const [hasTickets, setHasTickets] = useState(false);
  const [search, setSearch] = useState('');
  const filter = { venueId, hasTickets, search: useDebouncedValue(search) };
  const query = useEvents(filter);
  const venues = useVenues();
  const refresh = () => Promise.all([query.refetch(), venues.refetch()]);

  function clearFilters() {
    setVenueId(undefined);
    setHasTickets(false);
    setSearch('');
  }

  const empty: EmptyStateProps = isFilterActive(filter)
    ? {
        icon: 'search-off',
        title: t('events.noMatchTitle'),
        message: t('events.noMatchMessage'),
        action: { label: t('events.clearFilters'), onPress: clearFilters },
      }
    : {
        icon: 'event',
        title: t('events.emptyTitle'),
        message: t('events.emptyMessage'),
        action: { label: t('club.refresh'), isLoading: query.isFetching, onPress: refresh },
      };

  return (
    <TabScreen
      title={t('common.tabs.Events')}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        <Switch
          label={t('events.hasTickets')}
          labelVariant="captionStrong"
          isOn={hasTickets}
          onChange={setHasTickets}
        />
      }
    >
      <ScreenList
        query={query}
        items={query.data}
        onRefresh={refresh}
        header={
          <>
            <SearchField label={t('events.search')} value={search} onChange={setSearch} />
            <VenueFilter venueId={venueId} onChange={setVenueId} />
          </>
        }
        skeleton={<SkeletonList count={4} height={EVENT_CARD_HEIGHT} />}
        empty={empty}
        renderItem={(item) => (
          <EventCard
            item={item}
            onPress={() => navigation.navigate('EventDetail', { eventId: item.id })}
          />
        )}
      />
    </TabScreen>
  );
}
