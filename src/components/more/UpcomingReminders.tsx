import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FlyerThumbnail } from '@/components/events/EventBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useHeldEvents } from '@/hooks/useHeldEvents';
import { useServerTime } from '@/hooks/useServerTime';
import { useTickets } from '@/hooks/useTickets';
import { useVipBookings } from '@/hooks/useVipBookings';
import { getReminderTimeMs, selectReminderEvents } from '@/utils/reminders';
import { formatDayAndTime } from '@/utils/time';

export function UpcomingReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerTime();
  const ticketsQuery = useTickets();
  const bookingsQuery = useVipBookings();
  const heldEvents = useHeldEvents();
  if (!heldEvents) {
    const pendingQuery = ticketsQuery.data ? bookingsQuery : ticketsQuery;
    return <QueryFallback query={pendingQuery} skeleton={<SkeletonList count={2} />} />;
  }

  const events = selectReminderEvents(heldEvents, nowMs);
  if (events.length === 0) {
    return (
      <EmptyState
        icon="notifications-none"
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
        action={{
          label: t('reminders.browseEvents'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <Section title={t('reminders.upcoming')}>
      <ListGroup>
        {events.map((event) => (
          <ListRow
            key={event.id}
            leading={<FlyerThumbnail event={event} width={40} />}
            title={event.title}
            subtitle={t('reminders.scheduledAt', {
              time: formatDayAndTime(getReminderTimeMs(event), event.timeZone),
            })}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
