import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VenueInfo } from '@/components/club/VenueInfo';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useVenues } from '@/hooks/useVenues';

export function ClubInfoScreen() {
  const { t } = useTranslation();
  const query = useVenues();
  const [venueId, setVenueId] = useState<string>();
  const venue = query.data?.find(({ id }) => id === venueId) ?? query.data?.[0];
  return (
    <StackScreen title={t('club.info.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<SkeletonList count={3} height={160} />}>
          {(venues) =>
            venue ? (
              <>
                {venues.length > 1 && (
                  <ChipRow
                    options={venues.map(({ id, name }) => ({ value: id, label: name }))}
                    value={venue.id}
                    onChange={setVenueId}
                  />
                )}
                <VenueInfo venue={venue} />
              </>
            ) : (
              <EmptyState
                icon="place"
                title={t('club.info.emptyTitle')}
                message={t('club.info.emptyMessage')}
                action={{
                  label: t('club.refresh'),
                  isLoading: query.isFetching,
                  onPress: query.refetch,
                }}
              />
            )
          }
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
