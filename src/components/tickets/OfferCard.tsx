import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import type { TicketOffer } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEventDay } from '@/hooks/useEventDay';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAcceptOffer, useDeclineOffer } from '@/hooks/useTicketTransfers';
import { translateError } from '@/i18n/translateError';
import { showToast } from '@/stores/toast';
import { formatTime } from '@/utils/time';

/** A ticket that someone has shared with the guest. */
export function OfferCard({ offer }: Readonly<{ offer: TicketOffer }>) {
  const { t } = useTranslation();
  const { event, senderName, ticketTypeName } = offer;
  const day = useEventDay(event);
  const isOnline = useIsOnline();
  const acceptance = useAcceptOffer(offer.ticketId);
  const rejection = useDeclineOffer(offer.ticketId);
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);

  // Outcomes are toasts, because the refetch after an answer or a refusal removes this card.
  const showError = (error: unknown) =>
    showToast(
      hasErrorCode(error, 'NOT_FOUND') ? t('tickets.offer.unavailable') : translateError(t, error),
      'error',
    );
  const acceptOffer = () =>
    acceptance.mutateAsync().then(() => showToast(t('tickets.offer.accepted')), showError);
  const declineOffer = () =>
    rejection
      .mutateAsync()
      .then(() => showToast(t('tickets.offer.declined', { name: senderName })), showError)
      .finally(() => setIsConfirmingDecline(false));

  return (
    <Card gap="$md" backgroundColor="$accentTonal">
      <XStack alignItems="center" gap="$md">
        <FlyerThumbnail event={event} />
        <YStack accessible flex={1} gap={2}>
          <Text variant="captionStrong" color="accent" numberOfLines={2}>
            {t('tickets.offer.from', { name: senderName })}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {`${day} · ${formatTime(event.startsAt, event.timeZone)} · ${ticketTypeName}`}
          </Text>
        </YStack>
      </XStack>
      <XStack gap="$sm">
        <Button
          label={t('tickets.offer.decline')}
          accessibleLabel={t('tickets.offer.declineFor', { name: event.title })}
          variant="plain"
          size="medium"
          flex={1}
          isDisabled={!isOnline || acceptance.isPending}
          onPress={() => setIsConfirmingDecline(true)}
        />
        <Button
          label={t('tickets.offer.accept')}
          accessibleLabel={t('tickets.offer.acceptFor', { name: event.title })}
          size="medium"
          flex={1}
          isDisabled={!isOnline}
          isLoading={acceptance.isPending}
          onPress={acceptOffer}
        />
      </XStack>
      {isConfirmingDecline && (
        <ConfirmDialog
          title={t('tickets.offer.declineTitle')}
          message={t('tickets.offer.declineMessage', { event: event.title, name: senderName })}
          confirmLabel={t('tickets.offer.declineConfirm')}
          isDestructive
          isLoading={rejection.isPending}
          onConfirm={declineOffer}
          onClose={() => setIsConfirmingDecline(false)}
        />
      )}
    </Card>
  );
}
