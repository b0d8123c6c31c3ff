import type { TFunction } from 'i18next';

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

/** Returns "General admission", with "2 of 3" when `entries` has more tickets for the event, or "VIP · Moon Booth". */
export function formatEntryName(
  t: TFunction,
  entry: Entry,
  entries: readonly Entry[] = [],
): string {
  if (!isTicket(entry)) return t('tickets.vipArea', { area: entry.areaName });
  const tickets = listTicketsOfSameEvent(entry, entries);
  if (tickets.length < 2) return entry.ticketTypeName;
  const number = tickets.findIndex(({ id }) => id === entry.id) + 1;
  return `${entry.ticketTypeName} · ${t('tickets.position', { number, total: tickets.length })}`;
}

export function formatRecipient(t: TFunction, entry: Entry): string {
  return (isTicket(entry) && entry.transferToEmail) || t('tickets.transfer.unknownRecipient');
}
