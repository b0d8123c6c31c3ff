import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AdminEvent, AdminTicketType } from '@/api/schema';
import { useServerTime } from '@/hooks/useServerTime';
import { formatCents, formatCount } from '@/utils/money';
import { formatDayAndTime } from '@/utils/time';

import { EntityRow } from './EntityRow';
import { EventSection } from './EventSection';

export function TicketTypeSection({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const navigation = useNavigation();
  const { event, ticketTypes } = adminEvent;
  const isEditable = event.status !== 'cancelled';
  const openEditor = (ticketType?: AdminTicketType) =>
    navigation.navigate('TicketTypeEditor', { event, ticketType });
  return (
    <EventSection
      entityName="ticketType"
      icon="confirmation-number"
      isEditable={isEditable}
      onAdd={openEditor}
    >
      {ticketTypes.map((ticketType) => (
        <TicketTypeRow
          key={ticketType.id}
          ticketType={ticketType}
          timeZone={event.timeZone}
          onPress={isEditable ? () => openEditor(ticketType) : undefined}
        />
      ))}
    </EventSection>
  );
}

interface TicketTypeRowProps {
  ticketType: AdminTicketType;
  timeZone: string;
  onPress?: () => void;
}

function TicketTypeRow({ ticketType, timeZone, onPress }: Readonly<TicketTypeRowProps>) {
  const { t } = useTranslation();
  const nowMs = useServerTime(1000);
  const { name, priceCents, sold, stock, saleStartsAt, saleEndsAt } = ticketType;
  const price = priceCents === 0 ? t('adminContent.ticketType.free') : formatCents(priceCents);
  const sales = t('adminContent.event.soldOfStock', {
    sold: formatCount(sold),
    stock: formatCount(stock),
  });
  const isFuture = (instant?: string): instant is string => Date.parse(instant ?? '') > nowMs;

  function getBadge() {
    if (saleEndsAt && !isFuture(saleEndsAt))
      return { label: t('adminContent.ticketType.saleEnded') };
    return sold >= stock && { label: t('adminContent.ticketType.soldOut') };
  }

  return (
    <EntityRow
      title={name}
      details={[
        `${price} · ${sales}`,
        isFuture(saleStartsAt)
          ? t('adminContent.ticketType.saleFrom', {
              time: formatDayAndTime(saleStartsAt, timeZone),
            })
          : undefined,
        isFuture(saleEndsAt)
          ? t('adminContent.ticketType.saleUntil', { time: formatDayAndTime(saleEndsAt, timeZone) })
          : undefined,
      ]}
      badge={getBadge()}
      onPress={onPress}
    />
  );
}
