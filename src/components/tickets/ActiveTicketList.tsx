import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TicketOffer } from '@/api/schema';
import { ScreenList } from '@/components/screen/ScreenList';
import { Notice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useBookedEvents } from '@/hooks/useCheckIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenOffers, useTickets } from '@/hooks/useTickets';
import { listEntries, type Entry } from '@/utils/entries';

import { formatEntryName } from './entryAppearance';
import { ENTRY_CARD_HEIGHT, EntryCard } from './EntryCard';
import { OfferCard } from './OfferCard';

type ListItem = { id: string; offer: TicketOffer } | Entry;

/** Incoming offers, then the upcoming tickets and confirmed VIP bookings. */
export function ActiveTicketList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useBookedEvents();
  const overview = useTickets().data;
  const offers = useOpenOffers();
  const entries = listEntries(query.data ?? []);
  const items: ListItem[] | undefined = overview && [
    ...offers.map((offer) => ({ id: offer.ticketId, offer })),
    ...entries,
  ];

  return (
    <ScreenList
      query={query}
      items={items}
      header={!isOnline && Boolean(items?.length) && <Notice text={t('tickets.offlineNotice')} />}
      skeleton={<SkeletonList count={3} height={ENTRY_CARD_HEIGHT} />}
      empty={{
        icon: 'confirmation-number',
        title: t('tickets.emptyTitle'),
        message: t('tickets.emptyMessage'),
        action: {
          label: t('tickets.findEvent'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        },
      }}
      renderItem={(item) =>
        'offer' in item ? (
          <OfferCard offer={item.offer} />
        ) : (
          <EntryCard entry={item} name={formatEntryName(t, item, entries)} />
        )
      }
    />
  );
}
