import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '@/components/admin-operations/OrderRow';
import { OrderSheet } from '@/components/admin-operations/OrderSheet';
import { EventBanner } from '@/components/events/EventBanner';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { SearchField } from '@/components/ui/SearchField';
import { useAdminEvent } from '@/hooks/useAdminContent';
import { useAdminOrders } from '@/hooks/useAdminOrders';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';

export function AdminOrdersScreen({ route }: Readonly<ScreenProps<'AdminOrders'>>) {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const [searchText, setSearchText] = useState('');
  const [openOrderId, setOpenOrderId] = useState<string>();
  const search = useDebouncedValue(searchText.trim());
  const query = useAdminOrders(search, eventId);
  const openOrder = query.data?.find(({ order }) => order.id === openOrderId);
  const empty = search
    ? {
        title: t('adminOperations.orders.noMatchTitle'),
        message: t('adminOperations.orders.noMatchMessage'),
        action: { label: t('common.clearSearch'), onPress: () => setSearchText('') },
      }
    : {
        title: t('adminOperations.orders.emptyTitle'),
        message: t('adminOperations.orders.emptyMessage'),
      };

  return (
    <StackScreen title={t('adminOperations.orders.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        isGrouped
        query={query}
        items={query.data?.map((adminOrder) => ({ id: adminOrder.order.id, adminOrder }))}
        header={
          <>
            {eventId ? <FilteredEventBanner eventId={eventId} /> : null}
            <SearchField
              label={t('adminOperations.orders.searchLabel')}
              value={searchText}
              onChange={setSearchText}
            />
          </>
        }
        renderItem={({ id, adminOrder }) => (
          <OrderRow adminOrder={adminOrder} onPress={() => setOpenOrderId(id)} />
        )}
        empty={{ icon: 'receipt-long', ...empty }}
      />
      {openOrder && <OrderSheet adminOrder={openOrder} onClose={() => setOpenOrderId(undefined)} />}
    </StackScreen>
  );
}

function FilteredEventBanner({ eventId }: Readonly<{ eventId: string }>) {
  const { data } = useAdminEvent(eventId);
  return data ? <EventBanner event={data.event} /> : null;
}
