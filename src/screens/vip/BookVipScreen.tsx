import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderSkeleton } from '@/components/payment/OrderSkeleton';
import { PaymentProgress } from '@/components/payment/PaymentProgress';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { useEvents } from '@/hooks/useEvents';
import { useDepositPayment } from '@/hooks/useOrders';
import { useServerTime } from '@/hooks/useServerTime';
import { useEventVipAreas } from '@/hooks/useVipBookings';
import type { ScreenProps } from '@/navigation/types';

import { VipOffer } from './VipOffer';

const SKELETON = <OrderSkeleton bannerHeight={89} />;

export function BookVipScreen({ route, navigation }: Readonly<ScreenProps<'BookVip'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const eventsQuery = useEvents();
  const eventId = route.params?.eventId;
  const nextEventId = eventsQuery.data?.find(({ event }) => Date.parse(event.startsAt) > nowMs)?.id;
  const offerQuery = useEventVipAreas(eventId);
  const payment = useDepositPayment(() => navigation.popTo('VipBookings'));

  // The default becomes a parameter, so that the event cannot change when the list does.
  useEffect(() => {
    if (!eventId && nextEventId) navigation.setParams({ eventId: nextEventId });
  }, [eventId, nextEventId, navigation]);

  const hasNoEvents = !eventId && !nextEventId && eventsQuery.data !== undefined;
  return (
    <StackScreen title={t('vip.bookTitle')}>
      <PaymentProgress payment={payment}>
        {offerQuery.data ? (
          <VipOffer
            offer={offerQuery.data}
            isOfferOutdated={offerQuery.isPlaceholderData}
            payment={payment}
            onSelectEvent={(id) => navigation.setParams({ eventId: id })}
          />
        ) : (
          <ScreenScroll>
            {hasNoEvents ? (
              <EmptyState
                icon="event-busy"
                title={t('vip.noEventsTitle')}
                message={t('vip.noEventsMessage')}
                action={{ label: t('common.done'), onPress: navigation.goBack }}
              />
            ) : (
              <QueryFallback query={eventId ? offerQuery : eventsQuery} skeleton={SKELETON} />
            )}
          </ScreenScroll>
        )}
      </PaymentProgress>
    </StackScreen>
  );
}
