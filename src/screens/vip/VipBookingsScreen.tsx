import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/Skeleton';
import { CancelBookingDialog } from '@/components/vip/CancelBookingDialog';
import { VipBookingCard } from '@/components/vip/VipBookingCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useVipBookings } from '@/hooks/useVipBookings';
import type { ScreenProps } from '@/navigation/types';

export function VipBookingsScreen({ navigation }: Readonly<ScreenProps<'VipBookings'>>) {
  const { t } = useTranslation();
  const query = useVipBookings();
  const isOnline = useIsOnline();
  // Only the ID is kept, so that the open dialog shows the terms of the refetched booking.
  const [bookingIdToCancel, setBookingIdToCancel] = useState<string>();
  const bookingToCancel = query.data?.find(({ id }) => id === bookingIdToCancel);
  const bookAction = { label: t('vip.bookTable'), onPress: () => navigation.navigate('BookVip') };

  return (
    <StackScreen
      title={t('vip.bookingsTitle')}
      savedAtMs={query.dataUpdatedAt}
      footer={
        query.data?.length ? (
          <>
            <OfflineNotice text={t('vip.cancel.offline')} />
            <Button {...bookAction} variant="secondary" icon="add" isDisabled={!isOnline} />
          </>
        ) : undefined
      }
    >
      <ScreenList
        query={query}
        items={query.data}
        skeleton={<SkeletonList count={3} height={230} />}
        empty={{
          icon: 'table-bar',
          title: t('vip.emptyTitle'),
          message: t('vip.emptyMessage'),
          action: bookAction,
        }}
        renderItem={(booking) => (
          <VipBookingCard
            booking={booking}
            onShowPass={() => navigation.navigate('VipPass', { bookingId: booking.id })}
            onCancel={() => setBookingIdToCancel(booking.id)}
          />
        )}
      />
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          onClose={() => setBookingIdToCancel(undefined)}
        />
      )}
    </StackScreen>
  );
}
