import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { TicketType } from '@/api/schema';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents, formatCount } from '@/utils/money';
import { isOnSale } from '@/utils/order';
import { formatDayAndTime } from '@/utils/time';

import { WaitlistButton } from './WaitlistButton';

const LOW_STOCK_COUNT = 20;

function describeAvailability(t: TFunction, ticketType: TicketType, timeZone: string): string {
  const { saleState, saleStartsAt, saleEndsAt, remainingCount } = ticketType;
  if (saleState === 'soldOut') return t('checkout.soldOut');
  if (saleState === 'notStarted' && saleStartsAt) {
    return t('checkout.saleStarts', { time: formatDayAndTime(saleStartsAt, timeZone) });
  }
  if (saleState !== 'onSale') return t('checkout.saleEnded');
  const remaining = formatCount(remainingCount);
  return saleEndsAt
    ? t('checkout.remainingUntil', { remaining, time: formatDayAndTime(saleEndsAt, timeZone) })
    : t('checkout.remaining', { remaining });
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
  const price = priceCents > 0 ? formatCents(priceCents) : t('checkout.free');
  const isStockLow = isSelectable && remainingCount <= LOW_STOCK_COUNT;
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
          <Text variant="caption" color={isStockLow ? 'warning' : 'muted'}>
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
