import { useTranslation } from 'react-i18next';

import type { EventDetail, TicketOrderInput } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { OrderSkeleton } from '@/components/payment/OrderSkeleton';
import { PaymentProgress } from '@/components/payment/PaymentProgress';
import { UnderAgeState } from '@/components/payment/UnderAgeState';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { CheckoutForm } from '@/forms/checkout/CheckoutForm';
import { useEvent } from '@/hooks/useEvents';
import { useIsAdult } from '@/hooks/useIsAdult';
import { useTicketPayment } from '@/hooks/useOrders';
import type { Payment } from '@/hooks/usePayment';
import { useSaleWindowRefetch } from '@/hooks/useSaleWindowRefetch';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { hasEnded } from '@/utils/event';

export function CheckoutScreen({ route, navigation }: Readonly<ScreenProps<'Checkout'>>) {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  useSaleWindowRefetch(query.data?.ticketTypes, query.refetch);
  const payment = useTicketPayment(route.params.eventId, () =>
    navigation.popTo('Tabs', { screen: 'Tickets' }),
  );
  return (
    <StackScreen title={t('checkout.title')} savedAtMs={query.dataUpdatedAt}>
      <PaymentProgress payment={payment}>
        {query.data ? (
          <CheckoutContent
            detail={query.data}
            initialTicketTypeId={route.params.ticketTypeId}
            payment={payment}
            onBrowseEvents={() => navigation.popTo('Tabs', { screen: 'Events' })}
          />
        ) : (
          <ScreenScroll>
            <QueryFallback query={query} skeleton={<OrderSkeleton bannerHeight={124} />} />
          </ScreenScroll>
        )}
      </PaymentProgress>
    </StackScreen>
  );
}

function findClosureReason({ event, ticketTypes }: EventDetail, nowMs: number) {
  if (event.status === 'cancelled') return 'cancelled';
  if (hasEnded(event, nowMs)) return 'ended';
  return ticketTypes.length === 0 ? 'noTickets' : undefined;
}

interface CheckoutContentProps {
  detail: EventDetail;
  initialTicketTypeId?: string;
  payment: Payment<TicketOrderInput>;
  onBrowseEvents: () => void;
}

function CheckoutContent({ onBrowseEvents, ...formProps }: Readonly<CheckoutContentProps>) {
  const { t } = useTranslation();
  const { detail } = formProps;
  const isAdult = useIsAdult(detail.event.timeZone);
  const closureReason = findClosureReason(detail, useServerTime());
  const banner = <EventBanner event={detail.event} flyerWidth={80} />;
  if (isAdult && !closureReason) return <CheckoutForm header={banner} {...formProps} />;
  return (
    <ScreenScroll>
      {banner}
      {closureReason ? (
        <EmptyState
          icon="event-busy"
          title={t(`checkout.unavailable.${closureReason}`)}
          message={t('checkout.unavailable.otherNights')}
          action={{ label: t('events.browse'), onPress: onBrowseEvents }}
        />
      ) : (
        <UnderAgeState />
      )}
    </ScreenScroll>
  );
}
