import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { HeroScreen } from '@/components/club/HeroScreen';
import { HeroSkeleton } from '@/components/club/HeroSkeleton';
import { RemovedContentScreen } from '@/components/club/RemovedContentScreen';
import { EventClosedNotice } from '@/components/events/EventClosedNotice';
import { EventFooter } from '@/components/events/EventFooter';
import { EventHeaderActions } from '@/components/events/EventHeaderActions';
import { EventOverview } from '@/components/events/EventOverview';
import { EventSections } from '@/components/events/EventSections';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryFallback, QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCachedEventListItem, useEvent } from '@/hooks/useEvents';
import { useSaleWindowRefetch } from '@/hooks/useSaleWindowRefetch';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { hasEnded } from '@/utils/event';

const HERO_ASPECT_RATIO = 1.28;

export function EventDetailScreen({ route }: Readonly<ScreenProps<'EventDetail'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const query = useEvent(route.params.eventId);
  const listItem = useCachedEventListItem(route.params.eventId);
  const detail = query.data;
  const item = detail ?? listItem;
  useSaleWindowRefetch(detail?.ticketTypes, query.refetch);

  // A link with a malformed ID gets VALIDATION_FAILED.
  if (hasErrorCode(query.error, 'NOT_FOUND', 'VALIDATION_FAILED'))
    return <RemovedContentScreen title={t('events.detail.missingTitle')} />;
  if (!item) {
    return (
      <StackScreen>
        <ScreenScroll>
          <QueryFallback query={query} skeleton={<HeroSkeleton />} />
        </ScreenScroll>
      </StackScreen>
    );
  }

  const { event, sale } = item;
  const isCancelled = event.status === 'cancelled';
  const isClosed = isCancelled || hasEnded(event, nowMs);
  return (
    <HeroScreen
      title={event.title}
      image={event.flyer}
      aspectRatio={HERO_ASPECT_RATIO}
      onRefresh={query.refetch}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        !isClosed && <EventHeaderActions event={event} venueAddress={detail?.venueAddress} />
      }
      footer={
        <EventFooter
          event={event}
          sale={sale}
          hasVipAreas={detail?.hasVipAreas ?? false}
          isClosed={isClosed}
        />
      }
    >
      <EventOverview event={event} dressCode={detail?.dressCode} />
      {isClosed && <EventClosedNotice reason={isCancelled ? 'cancelled' : 'ended'} />}
      <QueryState query={query} skeleton={<SkeletonList count={3} />}>
        {(data) => <EventSections detail={data} isClosed={isClosed} />}
      </QueryState>
    </HeroScreen>
  );
}
