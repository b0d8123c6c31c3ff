import type { TFunction } from 'i18next';

import type { Ticket } from '@/api/schema';
import type { IconName } from '@/components/ui/Icon';
import { isTicket, listTicketsOfSameEvent, type Entry, type EntryState } from '@/utils/entries';

export type StatusTone = 'accent' | 'success' | 'warning' | 'error';

export type InactiveEntryState = Exclude<EntryState, 'active'>;

/** A wide crop shows a flyer's upper part, since its lower part usually holds the lettering. */
export const ARTWORK_POSITION = { top: '22%', left: '50%' };

export const appearanceByState: Record<InactiveEntryState, { icon: IconName; tone: StatusTone }> = {
  checkedIn: { icon: 'check', tone: 'success' },
  pendingTransfer: { icon: 'schedule-send', tone: 'warning' },
  transferred: { icon: 'send', tone: 'accent' },
  refunded: { icon: 'undo', tone: 'accent' },
  eventCancelled: { icon: 'event-busy', tone: 'error' },
  ended: { icon: 'nights-stay', tone: 'accent' },
  pendingPayment: { icon: 'hourglass-top', tone: 'warning' },
  requested: { icon: 'hourglass-top', tone: 'warning' },
  declined: { icon: 'block', tone: 'error' },
  cancelled: { icon: 'block', tone: 'error' },
};

/** Returns "2 of 3" when `entries` has several tickets for the event of `ticket`. */
export function formatTicketPosition(
  t: TFunction,
  ticket: Ticket,
  entries: readonly Entry[],
): string | undefined {
  const tickets = listTicketsOfSameEvent(ticket, entries);
  if (tickets.length < 2) return undefined;
  const number = tickets.findIndex(({ id }) => id === ticket.id) + 1;
  return t('tickets.position', { number, total: tickets.length });
}

/** Returns "General admission · 2 of 3" or "VIP · Moon Booth". */
export function formatEntryName(t: TFunction, entry: Entry, entries: readonly Entry[]): string {
  return isTicket(entry)
    ? [entry.ticketTypeName, formatTicketPosition(t, entry, entries)].filter(Boolean).join(' · ')
    : t('tickets.vipArea', { area: entry.areaName });
}

export function formatRecipient(t: TFunction, entry: Entry): string {
  return (isTicket(entry) && entry.transferToEmail) || t('tickets.transfer.unknownRecipient');
}
