import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketType } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWaitlistToggle } from '@/hooks/useWaitlistToggle';
import { formatAvailability, formatPrice } from '@/utils/sale';
import { formatDayAndTime } from '@/utils/time';

import { AvailabilityLabel } from './AvailabilityLabel';

function formatSaleWindow(t: TFunction, ticketType: TicketType, timeZone: string) {
  const { saleState, saleStartsAt, saleEndsAt } = ticketType;
  if (saleState === 'notStarted' && saleStartsAt)
    return t('events.sale.startsAt', { time: formatDayAndTime(saleStartsAt, timeZone) });
  if (saleState === 'onSale' && saleEndsAt)
    return t('events.sale.endsAt', { time: formatDayAndTime(saleEndsAt, timeZone) });
  return undefined;
}

interface TicketTypeRowProps {
  ticketType: TicketType;
  timeZone: string;
  onSelect: () => void;
}

export function TicketTypeRow({ ticketType, timeZone, onSelect }: Readonly<TicketTypeRowProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (ticketType.saleState === 'soldOut') return <SoldOutRow ticketType={ticketType} />;

  const saleWindow = formatSaleWindow(t, ticketType, timeZone);
  return (
    <RowLayout
      ticketType={ticketType}
      captionLabel={saleWindow}
      isDisabled={ticketType.saleState !== 'onSale' || !isOnline}
      onPress={onSelect}
    >
      {saleWindow ? (
        <Text variant="caption" color="muted">
          {saleWindow}
        </Text>
      ) : null}
    </RowLayout>
  );
}

/** The whole row joins or leaves the waiting list, so that it needs no room for a button. */
function SoldOutRow({ ticketType }: Readonly<{ ticketType: TicketType }>) {
  const isOnline = useIsOnline();
  const { label, icon, isLoading, onPress } = useWaitlistToggle(ticketType.id);
  const color = isOnline && !isLoading ? 'accent' : 'muted';
  return (
    <RowLayout
      ticketType={ticketType}
      captionLabel={label}
      isDisabled={!isOnline}
      isBusy={isLoading}
      onPress={onPress}
    >
      <XStack alignItems="center" gap="$xs">
        <Icon name={icon} size={14} color={color} />
        <Text variant="captionStrong" color={color} flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </RowLayout>
  );
}

interface RowLayoutProps extends Pick<TouchableProps, 'isDisabled' | 'isBusy' | 'onPress'> {
  ticketType: TicketType;
  /** What a screen reader announces for `children`. */
  captionLabel: string | undefined;
  /** The caption below the name. */
  children: ReactNode;
}

function RowLayout({ ticketType, captionLabel, children, ...props }: Readonly<RowLayoutProps>) {
  const { t } = useTranslation();
  const { name, saleState: state, remainingCount } = ticketType;
  const isUnavailable = state === 'soldOut' || state === 'ended';
  const price = formatPrice(t, ticketType.priceCents);
  const label = [name, price, formatAvailability(t, { state, remainingCount }), captionLabel];
  return (
    <Touchable
      {...props}
      role="button"
      label={label.filter(Boolean).join(', ')}
      justifyContent="center"
      minHeight={52}
      paddingVertical={10}
    >
      <XStack flexWrap="wrap" alignItems="center" columnGap="$md" rowGap="$xs">
        <YStack flexGrow={1} maxWidth="100%">
          <Text variant="bodyStrong" color={isUnavailable ? 'muted' : 'text'}>
            {name}
          </Text>
          {children}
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
    </Touchable>
  );
}
