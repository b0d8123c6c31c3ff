import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EventBanner } from '@/components/events/EventBanner';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useAdminEvents } from '@/hooks/useAdminContent';
import { formatDay } from '@/utils/time';

import { SetupCard } from './SetupCard';

/** Replaces tonight's events when there are none. */
export function NextEvent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAdminEvents('upcoming');
  if (!query.data) return <QueryFallback query={query} skeleton={<Skeleton height={104} />} />;

  const event = query.data.find((item) => item.event.status !== 'cancelled')?.event;
  if (!event) return <SetupCard step="event" />;
  const overline = t('adminOperations.home.nextEvent', {
    day: formatDay(event.startsAt, event.timeZone),
  });
  const subtitle = event.status === 'draft' ? t('adminOperations.home.draft') : event.venueName;
  return (
    <Touchable
      role="button"
      label={[overline, event.title, subtitle].join(', ')}
      onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
    >
      <EventBanner event={event} overline={overline} subtitle={subtitle} flyerWidth={64} />
    </Touchable>
  );
}
