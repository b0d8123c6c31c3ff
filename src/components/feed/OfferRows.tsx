import { useTranslation } from 'react-i18next';

import type { TicketOffer } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';

/** Points to the tickets that await an answer. A friend who was invited by e-mail has no inbox entry for them. */
export function OfferRows({
  offers,
  onPress,
}: Readonly<{ offers: readonly TicketOffer[]; onPress: () => void }>) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {offers.map(({ ticketId, event, senderName }) => (
        <ListRow
          key={ticketId}
          leading={<FlyerThumbnail event={event} width={36} />}
          title={t('tickets.offer.from', { name: senderName })}
          subtitle={t('feed.offerHint', { event: event.title })}
          subtitleColor="accent"
          onPress={onPress}
        />
      ))}
    </ListGroup>
  );
}
