import { useTranslation } from 'react-i18next';

import type { VipRequest } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDecideVipRequest, type VipDecision } from '@/hooks/useVipRequests';
import { showToast } from '@/stores/toast';
import { formatCents } from '@/utils/money';

interface VipDecisionDialogProps {
  request: VipRequest;
  decision: VipDecision;
  onClose: () => void;
}

export function VipDecisionDialog({
  request,
  decision,
  onClose,
}: Readonly<VipDecisionDialogProps>) {
  const { t } = useTranslation();
  const { booking } = request;
  const decide = useDecideVipRequest(booking.id, decision);
  const names = {
    name: request.guestName || t('adminOperations.deletedAccount'),
    area: booking.areaName,
    event: booking.event.title,
  };
  const consequence =
    decision === 'approve'
      ? t('adminOperations.vip.approveCompeting', { count: request.competingRequestCount })
      : booking.depositCents > 0 &&
        t('adminOperations.vip.declineRefund', { amount: formatCents(booking.depositCents) });

  function handleSuccess() {
    showToast(t(`adminOperations.vip.${decision}Success`, names));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t(`adminOperations.vip.${decision}Title`)}
      message={[t(`adminOperations.vip.${decision}Message`, names), consequence]
        .filter(Boolean)
        .join(' ')}
      confirmLabel={t(`adminOperations.vip.${decision}Confirm`)}
      isDestructive={decision === 'decline'}
      isLoading={decide.isPending}
      error={decide.error}
      onConfirm={() => decide.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
