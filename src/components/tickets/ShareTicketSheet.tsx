import { useTranslation } from 'react-i18next';

import type { Ticket } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Sheet } from '@/components/ui/Sheet';
import { TicketTransferForm } from '@/forms/ticket-transfer/TicketTransferForm';
import { useOfferTicket } from '@/hooks/useTicketTransfers';
import { showToast } from '@/stores/toast';

interface ShareTicketSheetProps {
  ticket: Ticket;
  onClose: () => void;
}

export function ShareTicketSheet({ ticket, onClose }: Readonly<ShareTicketSheetProps>) {
  const { t } = useTranslation();
  const offer = useOfferTicket(ticket.id);

  function offerTicket(email: string) {
    offer.mutate(email, {
      onSuccess() {
        showToast(t('tickets.transfer.sent', { email }));
        onClose();
      },
    });
  }

  return (
    <Sheet title={t('tickets.transfer.title')} onClose={onClose}>
      <EventBanner event={ticket.event} subtitle={ticket.ticketTypeName} />
      <TicketTransferForm
        isSubmitting={offer.isPending}
        error={offer.error}
        onSubmit={offerTicket}
      />
    </Sheet>
  );
}
