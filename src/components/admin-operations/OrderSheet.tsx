import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminOrder, Order } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeOrderItems, getPurchaserName, isRefundable } from '@/utils/adminOrders';
import { formatCents } from '@/utils/money';
import { formatDayAndTime, getPhoneTimeZone } from '@/utils/time';

import { OrderStatusBadge } from './OrderRow';
import { PersonRow } from './PersonRow';
import { RefundDialog } from './RefundDialog';

export function OrderSheet({
  adminOrder,
  onClose,
}: Readonly<{ adminOrder: AdminOrder; onClose: () => void }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refundedOrder, setRefundedOrder] = useState<Order>();
  const { event, usedTicketCount } = adminOrder;
  const order = refundedOrder ?? adminOrder.order;
  const amount = formatCents(order.totalCents);
  const refundLabel =
    order.totalCents > 0
      ? t('adminOperations.orders.refund', { amount })
      : t('adminOperations.orders.voidFree');

  // The sheet stays open, because iOS cannot dismiss a modal and its child at once.
  function showRefund(updatedOrder: Order) {
    setRefundedOrder(updatedOrder);
    setIsConfirming(false);
  }

  return (
    <Sheet
      title={t('adminOperations.orders.detailTitle')}
      onClose={onClose}
      footer={
        refundedOrder ? (
          <>
            <Notice
              tone="success"
              text={t(`adminOperations.orders.refunded.${order.refundedTo ?? 'complimentary'}`, {
                amount,
              })}
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        ) : (
          isRefundable(order) && (
            <>
              <OfflineNotice />
              <Button
                label={refundLabel}
                variant="destructive"
                isDisabled={!isOnline}
                onPress={() => setIsConfirming(true)}
              />
            </>
          )
        )
      }
    >
      {event && <EventBanner event={event} />}
      <Card>
        <PersonRow
          name={getPurchaserName(t, adminOrder)}
          email={adminOrder.purchaserEmail}
          trailing={<OrderStatusBadge status={order.status} />}
        />
      </Card>
      <ListGroup>
        <DetailRow label={describeOrderItems(t, adminOrder)} value={amount} />
        <DetailRow
          label={t('adminOperations.orders.method')}
          value={t(`adminOperations.orders.methods.${order.method}`)}
        />
        {order.refundedTo && (
          <DetailRow
            label={t('adminOperations.orders.refundedTo')}
            value={t(`adminOperations.orders.methods.${order.refundedTo}`)}
          />
        )}
        {order.kind === 'tickets' && order.status === 'paid' && (
          <DetailRow
            label={t('adminOperations.orders.usedTickets')}
            value={t('adminOperations.orders.usedOfTotal', {
              used: usedTicketCount,
              total: order.quantity,
            })}
          />
        )}
        <DetailRow
          label={t('adminOperations.orders.createdAt')}
          value={formatDayAndTime(order.createdAt, event?.timeZone ?? getPhoneTimeZone())}
        />
      </ListGroup>
      <Text variant="caption" color="muted" textAlign="center" selectable>
        {t('adminOperations.orders.orderNumber', { id: order.id })}
      </Text>
      {order.kind === 'topup' && order.status === 'paid' && (
        <Notice text={t('errors.TOPUP_NOT_REFUNDABLE')} />
      )}
      {isConfirming && (
        <RefundDialog
          adminOrder={adminOrder}
          onRefunded={showRefund}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
