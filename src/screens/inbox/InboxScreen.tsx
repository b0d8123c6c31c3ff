import { useTranslation } from 'react-i18next';

import type { Notification } from '@/api/schema';
import { NotificationCard } from '@/components/inbox/NotificationCard';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { useMarkAsRead, useNotifications } from '@/hooks/useInbox';
import type { ScreenProps } from '@/navigation/types';

export function InboxScreen({ navigation }: Readonly<ScreenProps<'Inbox'>>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useNotifications();
  const unreadIds = useMarkAsRead(query.data);

  function openSubject({ kind, eventId }: Notification): void {
    switch (kind) {
      case 'transfer':
      case 'ticketIssued':
        return navigation.popTo('Tabs', { screen: 'Tickets' });
      case 'vipDecision':
        return navigation.navigate('VipBookings');
      case 'reminder':
        return navigation.navigate('CheckIn');
      case 'refund':
        return role === 'guest'
          ? navigation.popTo('Tabs', { screen: 'Wallet' })
          : navigation.navigate('StaffWallet');
      case 'eventCancelled':
      case 'stockReturned':
        return eventId ? navigation.navigate('EventDetail', { eventId }) : openEvents();
    }
  }

  function openEvents(): void {
    navigation.popTo('Tabs', { screen: 'Events' });
  }

  return (
    <StackScreen title={t('inbox.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        query={query}
        items={query.data}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            isUnread={unreadIds.includes(notification.id)}
            onPress={() => openSubject(notification)}
          />
        )}
        skeleton={<SkeletonList height={112} />}
        empty={{
          icon: 'notifications-none',
          title: t('inbox.emptyTitle'),
          message: t('inbox.emptyMessage'),
          action: { label: t('inbox.browseEvents'), onPress: openEvents },
        }}
      />
    </StackScreen>
  );
}
