import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventVipAreas, VipBookingInput } from '@/api/schema';
import { EventPicker } from '@/components/events/EventPicker';
import { UnderAgeState } from '@/components/payment/UnderAgeState';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';
import { VipEventHeader } from '@/components/vip/VipEventHeader';
import { BookVipForm } from '@/forms/book-vip/BookVipForm';
import { useIsAdult } from '@/hooks/useIsAdult';
import type { Payment } from '@/hooks/usePayment';

interface VipOfferProps {
  offer: EventVipAreas;
  isOfferOutdated: boolean;
  payment: Payment<VipBookingInput>;
  onSelectEvent: (eventId: string) => void;
}

/** The booking form of one event, or the reason why the guest cannot book it. */
export function VipOffer({ onSelectEvent, ...formProps }: Readonly<VipOfferProps>) {
  const { t } = useTranslation();
  const { event, isBookable, areas } = formProps.offer;
  const isAdult = useIsAdult(event.timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  // The payment sheet cannot be presented over the picker, so the picker stays shut during an order.
  const header = (
    <VipEventHeader
      event={event}
      isDisabled={formProps.payment.isSubmitting}
      onPress={openPicker}
    />
  );

  return (
    <>
      {isAdult && isBookable && areas.length > 0 ? (
        <BookVipForm header={header} {...formProps} />
      ) : (
        <ScreenScroll>
          {header}
          {isAdult ? (
            <EmptyState
              icon="event-busy"
              title={t(isBookable ? 'vip.noAreasTitle' : 'vip.closedTitle')}
              message={
                isBookable
                  ? t('vip.noAreasMessage', { venue: event.venueName })
                  : t('vip.closedMessage')
              }
              action={{ label: t('vip.chooseAnotherEvent'), onPress: openPicker }}
            />
          ) : (
            <UnderAgeState />
          )}
        </ScreenScroll>
      )}
      {isPickerOpen && (
        <EventPicker
          value={event.id}
          onChange={({ id }) => onSelectEvent(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
