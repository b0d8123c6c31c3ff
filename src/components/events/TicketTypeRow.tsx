import { useTranslation } from 'react-i18next';

import type { TicketType } from '@/api/schema';
import { WaitlistButton } from '@/components/checkout/WaitlistButton';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatAvailability, formatPrice } from '@/utils/sale';
import { formatDayAndTime } from '@/utils/time';

import { AvailabilityLabel } from './AvailabilityLabel';

interface TicketTypeRowProps {
  ticketType: TicketType;
  timeZone: string;
  onSelect: () => void;
}

export function TicketTypeRow({ ticketType, timeZone, onSelect }: Readonly<TicketTypeRowProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { name, saleState: state, remainingCount, saleStartsAt, saleEndsAt } = ticketType;
  const isUnavailable = state === 'soldOut' || state === 'ended';
  const price = formatPrice(t, ticketType.priceCents);

  function formatSaleWindow(): string | undefined {
    if (state === 'notStarted' && saleStartsAt)
      return t('events.sale.startsAt', { time: formatDayAndTime(saleStartsAt, timeZone) });
    if (state === 'onSale' && saleEndsAt)
      return t('events.sale.endsAt', { time: formatDayAndTime(saleEndsAt, timeZone) });
    return undefined;
  }

  const saleWindow = formatSaleWindow();
  const label = [name, price, formatAvailability(t, { state, remainingCount }), saleWindow];
  return (
    <YStack>
      <Touchable
        role="button"
        label={label.filter(Boolean).join(', ')}
        isDisabled={state !== 'onSale' || !isOnline}
        onPress={onSelect}
        justifyContent="center"
        minHeight={52}
        paddingVertical="$md"
      >
        <XStack flexWrap="wrap" alignItems="center" columnGap="$md" rowGap="$xs">
          <YStack flexGrow={1} maxWidth="100%">
            <Text variant="bodyStrong" color={isUnavailable ? 'muted' : 'text'}>
              {name}
            </Text>
          </YStack>
          <XStack flexGrow={1} alignItems="center" justifyContent="flex-end" gap="$md">
            <AvailabilityLabel state={state} remainingCount={remainingCount} />
            <Text
              variant={isUnavailable ? 'body' : 'amount'}
              color={isUnavailable ? 'muted' : 'text'}
              textDecorationLine={isUnavailable ? 'line-through' : 'none'}
              isTabular
            >
              {price}
            </Text>
          </XStack>
        </XStack>
        {saleWindow ? (
          <Text variant="caption" color="muted">
            {saleWindow}
          </Text>
        ) : null}
      </Touchable>
      {state === 'soldOut' && (
        <YStack alignItems="flex-start" paddingBottom="$md">
          <WaitlistButton ticketTypeId={ticketType.id} />
        </YStack>
      )}
    </YStack>
  );
}
