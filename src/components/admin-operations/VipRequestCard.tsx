import { useTranslation } from 'react-i18next';

import type { VipRequest } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import type { VipDecision } from '@/hooks/useVipRequests';
import { hasEnded } from '@/utils/event';

import { FigurePair } from './FigurePair';
import { PersonRow } from './PersonRow';

interface VipRequestCardProps {
  request: VipRequest;
  onDecide: (decision: VipDecision) => void;
}

export function VipRequestCard({ request, onDecide }: Readonly<VipRequestCardProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useServerTime();
  const { booking, guestEmail, competingRequestCount } = request;
  const names = {
    name: request.guestName || t('adminOperations.deletedAccount'),
    area: booking.areaName,
  };
  const isRequested = booking.status === 'requested';
  const isDeclinable =
    isRequested || (booking.status === 'confirmed' && !hasEnded(booking.event, nowMs));
  return (
    <Card padding={0}>
      <EventBanner
        event={booking.event}
        subtitle={`${booking.areaName} · ${t('common.guests', { count: booking.partySize })}`}
      />
      <YStack padding="$lg" gap="$md">
        <PersonRow name={names.name} email={guestEmail} />
        {booking.note ? <Text>{t('adminOperations.vip.note', { note: booking.note })}</Text> : null}
        <FigurePair
          figures={[
            {
              label: t(`adminOperations.vip.deposit.${booking.depositState}`),
              amountCents: booking.depositCents,
            },
            { label: t('adminOperations.vip.minimumSpend'), amountCents: booking.minSpendCents },
          ]}
        />
        {isRequested && competingRequestCount > 0 && (
          <Notice
            tone="warning"
            text={t('adminOperations.vip.competing', { count: competingRequestCount })}
          />
        )}
        {isDeclinable && (
          <XStack gap="$sm">
            <Button
              label={t('adminOperations.vip.decline')}
              accessibleLabel={t('adminOperations.vip.declineLabel', names)}
              variant="destructive"
              size="medium"
              flex={1}
              isDisabled={!isOnline}
              onPress={() => onDecide('decline')}
            />
            {isRequested && (
              <Button
                label={t('adminOperations.vip.approve')}
                accessibleLabel={t('adminOperations.vip.approveLabel', names)}
                icon="check"
                variant="secondary"
                size="medium"
                flex={1}
                isDisabled={!isOnline}
                onPress={() => onDecide('approve')}
              />
            )}
          </XStack>
        )}
      </YStack>
    </Card>
  );
}
