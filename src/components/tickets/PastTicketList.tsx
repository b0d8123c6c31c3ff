import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Ticket } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { ScreenList } from '@/components/screen/ScreenList';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useServerTime } from '@/hooks/useServerTime';
import { usePastTickets } from '@/hooks/useTickets';
import { getEntryState } from '@/utils/entries';
import { formatDay } from '@/utils/time';

import { appearanceByState } from './entryAppearance';

export function PastTicketList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePastTickets();
  return (
    <ScreenList
      isGrouped
      query={query}
      items={query.data}
      empty={{
        icon: 'history',
        title: t('tickets.emptyPastTitle'),
        message: t('tickets.emptyPastMessage'),
        action: {
          label: t('tickets.findEvent'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        },
      }}
      renderItem={(ticket) => <PastTicketRow ticket={ticket} />}
    />
  );
}

function PastTicketRow({ ticket }: Readonly<{ ticket: Ticket }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event } = ticket;
  const entryState = getEntryState(ticket, useServerTime());
  // The server lists a ticket as past up to a minute before the rounded clock reaches `endsAt`.
  const state = entryState === 'active' ? 'ended' : entryState;
  const stateLabel = t(`tickets.states.${state}.title`);
  const day = formatDay(event.startsAt, event.timeZone);
  return (
    <ListRow
      title={event.title}
      subtitle={`${day}\n${ticket.ticketTypeName}`}
      accessibleLabel={`${event.title}, ${day}, ${ticket.ticketTypeName}, ${stateLabel}`}
      leading={<FlyerThumbnail event={event} width={44} />}
      trailing={
        <Badge
          label={stateLabel}
          tone={state === 'ended' ? 'neutral' : appearanceByState[state].tone}
        />
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  );
}
