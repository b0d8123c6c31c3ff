import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EventListItem } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/Notice';
import { XStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { formatAvailability } from '@/utils/sale';

interface EventFooterProps extends EventListItem {
  hasVipAreas: boolean;
  isClosed: boolean;
}

export function EventFooter({ event, sale, hasVipAreas, isClosed }: Readonly<EventFooterProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasStarted = Date.parse(event.startsAt) <= useServerTime();
  const isOnSale = sale.state === 'onSale';
  if (isClosed) {
    return (
      <Button
        label={t('events.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })}
      />
    );
  }
  return (
    <>
      <OfflineNotice text={t('events.detail.offline')} />
      <XStack gap="$sm">
        {hasVipAreas && !hasStarted && (
          <Button
            label={t('events.detail.bookVip')}
            variant="secondary"
            flex={2}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('BookVip', { eventId: event.id })}
          />
        )}
        <Button
          label={isOnSale ? t('events.detail.getTickets') : formatAvailability(t, sale)}
          flex={3}
          isDisabled={!isOnSale || !isOnline}
          onPress={() => navigation.navigate('Checkout', { eventId: event.id })}
        />
      </XStack>
    </>
  );
}
