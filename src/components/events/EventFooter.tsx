import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { EventListItem } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/Notice';
import { XStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { formatAvailability } from '@/utils/sale';

/** Below this window width, divided by the font scale, the buttons do not fit side by side. */
const ROW_MINIMUM_WIDTH = 260;

interface EventFooterProps extends EventListItem {
  hasVipAreas: boolean;
  isClosed: boolean;
}

export function EventFooter({ event, sale, hasVipAreas, isClosed }: Readonly<EventFooterProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasStarted = Date.parse(event.startsAt) <= useServerTime();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= ROW_MINIMUM_WIDTH;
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
      <XStack flexDirection={isRow ? 'row' : 'column'} gap="$sm">
        {hasVipAreas && !hasStarted && (
          <Button
            label={t('events.detail.bookVip')}
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('BookVip', { eventId: event.id })}
          />
        )}
        <Button
          label={isOnSale ? t('events.detail.getTickets') : formatAvailability(t, sale)}
          flex={isRow ? 1 : undefined}
          isDisabled={!isOnSale || !isOnline}
          onPress={() => navigation.navigate('Checkout', { eventId: event.id })}
        />
      </XStack>
    </>
  );
}
