import { useTranslation } from 'react-i18next';

import type { AdminOrder, Order } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRefundOrder } from '@/hooks/useAdminOrders';
import { showToast } from '@/stores/toast';
import { describeRefund } from '@/utils/adminOrders';
import { formatCents } from '@/utils/money';

interface RefundDialogProps {
  adminOrder: AdminOrder;
  onRefunded: () => void;
  onClose: () => void;
}

export function RefundDialog({ adminOrder, onRefunded, onClose }: Readonly<RefundDialogProps>) {
  const { t } = useTranslation();
  const refund = useRefundOrder(adminOrder.order.id);
  const action = adminOrder.order.totalCents === 0 ? 'void' : 'refund';

  // A free order has no refundedTo.
  function handleSuccess({ refundedTo = 'complimentary', totalCents }: Order) {
    showToast(
      t(`adminOperations.orders.refunded.${refundedTo}`, { amount: formatCents(totalCents) }),
    );
    onRefunded();
  }

  return (
    <ConfirmDialog
      title={t(`adminOperations.orders.${action}Title`)}
      message={describeRefund(t, adminOrder)}
      confirmLabel={t(`adminOperations.orders.${action}Confirm`)}
      cancelLabel={t('adminOperations.orders.keep')}
      isDestructive
      isLoading={refund.isPending}
      error={refund.error}
      onConfirm={() => refund.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
