import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { VipBooking, VipBookingStatus } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Perforation } from '@/components/ui/Perforation';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEventDay } from '@/hooks/useEventDay';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { hasEnded } from '@/utils/event';
import { formatTime } from '@/utils/time';

import { VipBookingTerms } from './VipBookingTerms';

/** Below this window width, divided by the font scale, the two buttons do not fit one row. */
const ROW_MINIMUM_WIDTH = 280;

const tonesByStatus: Record<VipBookingStatus, BadgeTone> = {
  pendingPayment: 'warning',
  requested: 'warning',
  confirmed: 'success',
  declined: 'error',
  cancelled: 'neutral',
  checkedIn: 'accent',
};

interface VipBookingCardProps {
  booking: VipBooking;
  onShowPass: () => void;
  onCancel: () => void;
}

export function VipBookingCard({ booking, onShowPass, onCancel }: Readonly<VipBookingCardProps>) {
  const { t } = useTranslation();
  const { event, status } = booking;
  const day = useEventDay(event);
  const isOnline = useIsOnline();
  const isOver = hasEnded(event, useServerTime());
  const hasPass = status === 'confirmed' && !isOver;
  const { width, fontScale } = useWindowDimensions();
  const isRow = hasPass && width / fontScale >= ROW_MINIMUM_WIDTH;
  const labelValues = { area: booking.areaName, event: event.title };
  return (
    <Card padding={0}>
      <XStack accessible gap="$md" padding="$lg" alignItems="center">
        <FlyerThumbnail event={event} width={60} />
        <YStack flex={1} gap={2}>
          <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" gap="$xs">
            <Text variant="overline" color="accent">
              {`${day} · ${formatTime(event.startsAt, event.timeZone)}`}
            </Text>
            <Badge label={t(`vip.status.${status}`)} tone={tonesByStatus[status]} />
          </XStack>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted">
            {`${booking.areaName} · ${t('common.guests', { count: booking.partySize })}`}
          </Text>
        </YStack>
      </XStack>
      <Perforation pattern="dashes" color="divider" />
      <YStack gap="$md" padding="$lg">
        <VipBookingTerms booking={booking} isOver={isOver} />
        {(hasPass || booking.isCancellable) && (
          <YStack flexDirection={isRow ? 'row' : 'column'} gap="$sm">
            {booking.isCancellable && (
              <Button
                label={t('vip.cancel.action')}
                accessibleLabel={t('vip.cancel.actionLabel', labelValues)}
                variant="secondary"
                size="medium"
                isDisabled={!isOnline}
                onPress={onCancel}
              />
            )}
            {hasPass && (
              <Button
                label={t('vip.showPass')}
                accessibleLabel={t('vip.showPassLabel', labelValues)}
                icon="qr-code-2"
                size="medium"
                flex={isRow ? 1 : undefined}
                onPress={onShowPass}
              />
            )}
          </YStack>
        )}
      </YStack>
    </Card>
  );
}
