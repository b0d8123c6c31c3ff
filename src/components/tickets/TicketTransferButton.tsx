import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ticket } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { useCancelTransfer } from '@/hooks/useTicketTransfers';
import { translateError } from '@/i18n/translateError';
import { showToast } from '@/stores/toast';
import { getTransferAction } from '@/utils/entries';

import { ShareTicketSheet } from './ShareTicketSheet';

interface TicketTransferButtonProps {
  ticket: Ticket;
  /** Identifies the ticket for screen readers in a list, where the button is small. */
  listLabel?: string;
}

/** Shares `ticket` or cancels its pending transfer, and renders nothing when neither is possible. */
export function TicketTransferButton({ ticket, listLabel }: Readonly<TicketTransferButtonProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = getTransferAction(ticket, useServerTime());
  const cancellation = useCancelTransfer(ticket.id);
  const [isSharing, setIsSharing] = useState(false);
  const buttonProps = {
    variant: 'secondary',
    size: listLabel ? 'small' : 'large',
    isDisabled: !isOnline,
  } as const;

  const cancelTransfer = () =>
    cancellation.mutateAsync().then(
      () => showToast(t('tickets.transfer.cancelled')),
      (error) => showToast(translateError(t, error), 'error'),
    );

  return (
    <>
      {action === 'share' && (
        <Button
          {...buttonProps}
          icon="send"
          label={t(listLabel ? 'tickets.transfer.share' : 'tickets.transfer.title')}
          accessibleLabel={listLabel && t('tickets.transfer.shareFor', { name: listLabel })}
          onPress={() => setIsSharing(true)}
        />
      )}
      {action === 'cancel' && (
        <Button
          {...buttonProps}
          label={t('tickets.transfer.cancel')}
          accessibleLabel={listLabel && t('tickets.transfer.cancelFor', { name: listLabel })}
          isLoading={cancellation.isPending}
          onPress={cancelTransfer}
        />
      )}
      {isSharing && <ShareTicketSheet ticket={ticket} onClose={() => setIsSharing(false)} />}
    </>
  );
}
