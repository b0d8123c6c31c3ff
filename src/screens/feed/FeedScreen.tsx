import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoinPill } from '@/components/bonus/CoinPill';
import { FeedTitle } from '@/components/feed/FeedTitle';
import { OfferRows } from '@/components/feed/OfferRows';
import { PostCard } from '@/components/feed/PostCard';
import { TonightCard } from '@/components/feed/TonightCard';
import { InboxButton } from '@/components/inbox/InboxButton';
import { ScreenList } from '@/components/screen/ScreenList';
import { TabScreen } from '@/components/screen/TabScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCheckIn } from '@/hooks/useCheckIn';
import { usePosts } from '@/hooks/usePosts';
import { useOpenOffers } from '@/hooks/useTickets';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePosts();
  const checkIn = useCheckIn();
  const tonight = checkIn.data?.[0];
  const offers = useOpenOffers();
  return (
    <TabScreen
      title={<FeedTitle />}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        <>
          <CoinPill />
          <InboxButton />
        </>
      }
    >
      <ScreenList
        query={query}
        items={query.data}
        onRefresh={() => Promise.all([query.refetch(), checkIn.refetch()])}
        header={
          (tonight || offers.length > 0) && (
            <>
              {tonight && (
                <TonightCard
                  event={tonight.event}
                  ticketCount={tonight.tickets.length}
                  hasVipBooking={tonight.vipBookings.length > 0}
                  onPress={() => navigation.navigate('CheckIn')}
                />
              )}
              {offers.length > 0 && (
                <OfferRows
                  offers={offers}
                  onPress={() => navigation.navigate('Tabs', { screen: 'Tickets' })}
                />
              )}
            </>
          )
        }
        skeleton={<SkeletonList count={2} height={320} />}
        empty={{
          icon: 'dynamic-feed',
          title: t('feed.emptyTitle'),
          message: t('feed.emptyMessage'),
          action: {
            label: t('events.browse'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
          },
        }}
        renderItem={(post) => (
          <PostCard post={post} onPress={() => navigation.navigate('Post', { postId: post.id })} />
        )}
      />
    </TabScreen>
  );
}
