import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { RemovedContentScreen } from '@/components/club/RemovedContentScreen';
import { EventClosedNotice } from '@/components/events/EventClosedNotice';
import { ProgramEventSelector } from '@/components/program/ProgramEventSelector';
import { TimetableGrid } from '@/components/program/TimetableGrid';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useEvent, useEvents } from '@/hooks/useEvents';
import type { ScreenProps } from '@/navigation/types';

/** Without an `eventId`, it shows the program of the current or next event. */
export function DjProgramScreen({ navigation, route }: Readonly<ScreenProps<'DjProgram'>>) {
  const { t } = useTranslation();
  const listQuery = useEvents();
  const eventId = route.params?.eventId ?? listQuery.data?.[0]?.id;
  const query = useEvent(eventId);
  const event = query.data?.event ?? listQuery.data?.find(({ id }) => id === eventId)?.event;
  const skeleton = <SkeletonList count={3} height={160} />;

  if (hasErrorCode(query.error, 'NOT_FOUND'))
    return <RemovedContentScreen title={t('events.detail.missingTitle')} />;
  return (
    <StackScreen title={t('club.program.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={eventId ? query.refetch : listQuery.refetch}>
        {event && (
          <ProgramEventSelector
            event={event}
            onChange={({ id }) => navigation.setParams({ eventId: id })}
          />
        )}
        {event?.status === 'cancelled' && <EventClosedNotice reason="cancelled" />}
        {eventId ? (
          <QueryState query={query} skeleton={skeleton}>
            {(detail) =>
              detail.slots.length > 0 ? (
                <TimetableGrid detail={detail} />
              ) : (
                <EmptyState
                  icon="schedule"
                  title={t('club.program.emptyTitle')}
                  message={t('club.program.emptyMessage')}
                  action={{
                    label: t('club.program.viewEvent'),
                    onPress: () => navigation.navigate('EventDetail', { eventId }),
                  }}
                />
              )
            }
          </QueryState>
        ) : (
          <QueryState query={listQuery} skeleton={skeleton}>
            {() => (
              <EmptyState
                icon="event"
                title={t('events.emptyTitle')}
                message={t('events.emptyMessage')}
                action={{
                  label: t('club.refresh'),
                  isLoading: listQuery.isFetching,
                  onPress: listQuery.refetch,
                }}
              />
            )}
          </QueryState>
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
