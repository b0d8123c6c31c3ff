import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import type { Ticket } from '@/api/schema';
import { RemovedContentScreen } from '@/components/club/RemovedContentScreen';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EntryPass, EntryPassSkeleton } from '@/components/tickets/EntryPass';
import { TicketPager } from '@/components/tickets/TicketPager';
import { TicketTransferButton } from '@/components/tickets/TicketTransferButton';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { useServerTime } from '@/hooks/useServerTime';
import { useTicket } from '@/hooks/useTickets';
import type { ScreenProps } from '@/navigation/types';
import { getEntryState, getTransferAction } from '@/utils/entries';
import { formatDoorsTime } from '@/utils/event';

export function TicketScreen({ route, navigation }: Readonly<ScreenProps<'Ticket'>>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const { displayName } = useCurrentUser();
  const nowMs = useServerTime();

  // A link with a malformed ID gets VALIDATION_FAILED.
  if (hasErrorCode(query.error, 'NOT_FOUND', 'VALIDATION_FAILED'))
    return <RemovedContentScreen title={t('tickets.missingTitle')} />;

  const listDetails = ({ status, ticketTypeName, event }: Ticket) => [
    ...(status === 'transferred' ? [] : [{ label: t('tickets.details.name'), value: displayName }]),
    { label: t('tickets.details.ticket'), value: ticketTypeName },
    { label: t('tickets.details.doors'), value: formatDoorsTime(event) },
  ];

  return (
    <StackScreen
      title={t('tickets.ticket')}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        query.data && (
          <TicketPager
            ticket={query.data}
            onSelect={(ticketId) => navigation.setParams({ ticketId })}
          />
        )
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<EntryPassSkeleton />}>
          {(ticket) => (
            <>
              <EntryPass entry={ticket} details={listDetails(ticket)} />
              <TicketTransferButton key={ticket.id} ticket={ticket} />
              {getTransferAction(ticket, nowMs) && (
                <OfflineNotice text={t('tickets.transfer.needsConnection')} />
              )}
              {getEntryState(ticket, nowMs) === 'active' && (
                <Text variant="caption" color="muted" textAlign="center">
                  {t('tickets.code.hint')}
                </Text>
              )}
              <Button
                label={t('tickets.viewEvent')}
                variant="plain"
                size="medium"
                onPress={() => navigation.navigate('EventDetail', { eventId: ticket.event.id })}
              />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
