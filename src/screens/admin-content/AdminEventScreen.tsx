import { useTranslation } from 'react-i18next';

import { EventActions } from '@/components/admin-content/EventActions';
import { EventSalesCard } from '@/components/admin-content/EventSalesCard';
import { PublishButton } from '@/components/admin-content/PublishButton';
import { SlotSection } from '@/components/admin-content/SlotSection';
import { TicketTypeSection } from '@/components/admin-content/TicketTypeSection';
import { EventBanner } from '@/components/events/EventBanner';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminEvent } from '@/hooks/useAdminContent';
import type { ScreenProps } from '@/navigation/types';

export function AdminEventScreen({ navigation, route }: Readonly<ScreenProps<'AdminEvent'>>) {
  const { t } = useTranslation();
  const query = useAdminEvent(route.params.eventId);
  const adminEvent = query.data;
  return (
    <StackScreen
      title={t('adminContent.hub.title')}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        adminEvent &&
        adminEvent.event.status !== 'cancelled' && (
          <Button
            label={t('adminContent.hub.edit')}
            accessibleLabel={t('adminContent.event.edit')}
            icon="edit"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('EventEditor', { adminEvent })}
          />
        )
      }
      footer={adminEvent?.event.status === 'draft' && <PublishButton adminEvent={adminEvent} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        {adminEvent ? (
          <>
            <EventBanner event={adminEvent.event} flyerWidth={76} />
            <EventSalesCard adminEvent={adminEvent} />
            <TicketTypeSection adminEvent={adminEvent} />
            <SlotSection adminEvent={adminEvent} />
            <EventActions
              adminEvent={adminEvent}
              onDuplicated={(eventId) => navigation.replace('AdminEvent', { eventId })}
            />
          </>
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonList count={4} height={120} />} />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
