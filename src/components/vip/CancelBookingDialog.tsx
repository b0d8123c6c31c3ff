import { useTranslation } from 'react-i18next';

import type { VipBooking } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServerTime } from '@/hooks/useServerTime';
import { useCancelVipBooking } from '@/hooks/useVipBookings';
import { showToast } from '@/stores/toast';
import { formatCents } from '@/utils/money';
import { getCancellationRefundCents } from '@/utils/vipBooking';

const CLOCK_STEP_MS = 1000;

interface CancelBookingDialogProps {
  booking: VipBooking;
  onClose: () => void;
}

export function CancelBookingDialog({ booking, onClose }: Readonly<CancelBookingDialogProps>) {
  const { t } = useTranslation();
  const cancellation = useCancelVipBooking(booking.id);
  const refundCents = getCancellationRefundCents(booking, useServerTime(CLOCK_STEP_MS));
  const amount = formatCents(booking.depositCents);
  const hasPaidDeposit = booking.depositState === 'paid' && booking.depositCents > 0;
  const depositOutcome = refundCents > 0 ? 'refunded' : 'retained';

  function handleCancelled({ depositState }: VipBooking) {
    const isRefunded = depositState === 'refunded' && booking.depositCents > 0;
    showToast(isRefunded ? t('vip.cancel.doneWithRefund', { amount }) : t('vip.cancel.done'));
    onClose();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('vip.cancel.title')}
      message={t(`vip.cancel.${hasPaidDeposit ? depositOutcome : 'withoutDeposit'}`, {
        area: booking.areaName,
        amount,
      })}
      confirmLabel={t('vip.cancel.confirm')}
      cancelLabel={t('vip.cancel.keep')}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(refundCents, { onSuccess: handleCancelled })}
      onClose={onClose}
    />
  );
}
