import { useTranslation } from 'react-i18next';

import type { Ticket } from '@/api/schema';
import { IconButton } from '@/components/ui/IconButton';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTickets } from '@/hooks/useTickets';
import { listTicketsOfSameEvent } from '@/utils/entries';

interface TicketPagerProps {
  ticket: Ticket;
  onSelect: (ticketId: string) => void;
}

/** Steps through the guest's tickets for one event, for a group at the door. */
export function TicketPager({ ticket, onSelect }: Readonly<TicketPagerProps>) {
  const { t } = useTranslation();
  const tickets = listTicketsOfSameEvent(ticket, useTickets().data?.tickets ?? []);
  const index = tickets.findIndex(({ id }) => id === ticket.id);
  if (index < 0 || tickets.length < 2) return null;

  const createStepProps = (target: Ticket | undefined) => ({
    isDisabled: !target,
    onPress: () => target && onSelect(target.id),
  });
  return (
    <XStack alignItems="center" borderRadius="$full" backgroundColor="$surface">
      <IconButton
        icon="chevron-left"
        label={t('tickets.previousTicket')}
        {...createStepProps(tickets[index - 1])}
      />
      <Text variant="captionStrong" isTabular aria-live="polite">
        {t('tickets.position', { number: index + 1, total: tickets.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('tickets.nextTicket')}
        {...createStepProps(tickets[index + 1])}
      />
    </XStack>
  );
}
