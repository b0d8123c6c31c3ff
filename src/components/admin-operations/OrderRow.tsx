import { useTranslation } from 'react-i18next';

import type { AdminOrder, OrderStatus } from '@/api/schema';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeOrderItems, getPurchaserName } from '@/utils/adminOrders';
import { formatCents } from '@/utils/money';

const toneByStatus = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'neutral',
} as const;

export function OrderStatusBadge({ status }: Readonly<{ status: OrderStatus }>) {
  const { t } = useTranslation();
  return (
    <Badge tone={toneByStatus[status]} label={t(`adminOperations.orders.statuses.${status}`)} />
  );
}

export function OrderRow({
  adminOrder,
  onPress,
}: Readonly<{ adminOrder: AdminOrder; onPress: () => void }>) {
  const { t } = useTranslation();
  const { order, event } = adminOrder;
  const name = getPurchaserName(t, adminOrder);
  const details = [describeOrderItems(t, adminOrder), event?.title].filter(Boolean);
  const total = formatCents(order.totalCents);
  const status = t(`adminOperations.orders.statuses.${order.status}`);
  return (
    <ListRow
      title={name}
      subtitle={details.join('\n')}
      accessibleLabel={[name, ...details, total, status].join(', ')}
      leading={
        event ? (
          <FlyerThumbnail event={event} width={40} />
        ) : (
          <IconCircle name="account-balance-wallet" color="accent" />
        )
      }
      trailing={
        <YStack alignItems="flex-end" gap="$xs">
          <Text variant="amount" isTabular>
            {total}
          </Text>
          <OrderStatusBadge status={order.status} />
        </YStack>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
