import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { TicketType } from '@/api/schema';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isOnSale } from '@/utils/order';
import { formatAvailability, formatPrice, isStockLow } from '@/utils/sale';
import { formatDayAndTime } from '@/utils/time';

import { WaitlistButton } from './WaitlistButton';

function describeAvailability(t: TFunction, ticketType: TicketType, timeZone: string): string {
  const { saleState, saleStartsAt, saleEndsAt, remainingCount } = ticketType;
  if (saleState === 'notStarted' && saleStartsAt) {
    return t('events.sale.startsAt', { time: formatDayAndTime(saleStartsAt, timeZone) });
  }
  const availability = formatAvailability(t, { state: saleState, remainingCount });
  return saleState === 'onSale' && saleEndsAt
    ? t('checkout.availableUntil', { availability, time: formatDayAndTime(saleEndsAt, timeZone) })
    : availability;
}

interface TicketTypeOptionProps {
  ticketType: TicketType;
  timeZone: string;
  isChecked: boolean;
  onPress: () => void;
}

export function TicketTypeOption({
  ticketType,
  timeZone,
  isChecked,
  onPress,
}: Readonly<TicketTypeOptionProps>) {
  const { t } = useTranslation();
  const { name, priceCents, remainingCount, saleState } = ticketType;
  const isSelectable = isOnSale(ticketType);
  const availability = describeAvailability(t, ticketType, timeZone);
  const price = formatPrice(t, priceCents);
  const color = isSelectable ? 'text' : 'muted';
  return (
    <YStack borderRadius="$tile" backgroundColor="$surface">
      <OptionCard
        label={`${name}, ${price}, ${availability}`}
        isChecked={isChecked}
        isDisabled={!isSelectable}
        opacity={1}
        onPress={onPress}
      >
        <YStack opacity={isSelectable ? 1 : 0.35}>
          <RadioMark isChecked={isChecked} />
        </YStack>
        <YStack flex={1}>
          <Text variant="bodyStrong" color={color}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={isSelectable && isStockLow(remainingCount) ? 'warning' : 'muted'}
          >
            {availability}
          </Text>
        </YStack>
        <Text
          variant="amount"
          color={color}
          textDecorationLine={isSelectable || saleState === 'notStarted' ? 'none' : 'line-through'}
        >
          {price}
        </Text>
      </OptionCard>
      {saleState === 'soldOut' && (
        <XStack paddingLeft={50} paddingRight="$lg" paddingBottom="$md">
          <WaitlistButton ticketTypeId={ticketType.id} />
        </XStack>
      )}
    </YStack>
  );
}
