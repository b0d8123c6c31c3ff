import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/schema';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useContactActions } from '@/hooks/useContactActions';

import { Lineup } from './Lineup';
import { TicketTypeRow } from './TicketTypeRow';

/** The parts of an event that its list item lacks. `isClosed` is true once it has ended or is cancelled. */
export function EventSections({
  detail: { event, slots, ticketTypes, description, venueAddress },
  isClosed,
}: Readonly<{ detail: EventDetail; isClosed: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMaps } = useContactActions();
  return (
    <>
      {slots.length > 0 && <Lineup eventId={event.id} slots={slots} />}
      {!isClosed && (
        <Section title={t('events.detail.tickets')}>
          {ticketTypes.length === 0 ? (
            <Notice text={t('events.detail.noTickets')} />
          ) : (
            <ListGroup>
              {ticketTypes.map((ticketType) => (
                <TicketTypeRow
                  key={ticketType.id}
                  ticketType={ticketType}
                  timeZone={event.timeZone}
                  onSelect={() =>
                    navigation.navigate('Checkout', {
                      eventId: event.id,
                      ticketTypeId: ticketType.id,
                    })
                  }
                />
              ))}
            </ListGroup>
          )}
        </Section>
      )}
      {description ? (
        <Section title={t('events.detail.about')}>
          <Text color="muted">{description}</Text>
        </Section>
      ) : null}
      <Section title={t('events.detail.location')}>
        <ListGroup>
          <ListRow
            icon="place"
            title={venueAddress}
            subtitle={t('club.info.openMaps')}
            onPress={() => openMaps(venueAddress)}
          />
        </ListGroup>
      </Section>
    </>
  );
}
