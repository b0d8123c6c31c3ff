import { useTranslation } from 'react-i18next';

import type { AdminOrder, Order } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRefundOrder } from '@/hooks/useAdminOrders';
import { describeRefund } from '@/utils/adminOrders';

interface RefundDialogProps {
  adminOrder: AdminOrder;
  onRefunded: (order: Order) => void;
  onClose: () => void;
}

export function RefundDialog({ adminOrder, onRefunded, onClose }: Readonly<RefundDialogProps>) {
  const { t } = useTranslation();
  const refund = useRefundOrder(adminOrder.order.id);
  const action = adminOrder.order.totalCents === 0 ? 'void' : 'refund';

  return (
    <ConfirmDialog
      title={t(`adminOperations.orders.${action}Title`)}
      message={describeRefund(t, adminOrder)}
      confirmLabel={t(`adminOperations.orders.${action}Confirm`)}
      cancelLabel={t('adminOperations.orders.keep')}
      isDestructive
      isLoading={refund.isPending}
      error={refund.error}
      onConfirm={() => refund.mutate(undefined, { onSuccess: onRefunded })}
      onClose={onClose}
    />
  );
}
