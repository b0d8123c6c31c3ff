import type { TFunction } from 'i18next';

import type { WalletTransaction, WalletTransactionType } from '@/api/schema';

import { formatCount } from './money';

/** A transaction's type, with payments and refunds split by what they were for. */
export type TransactionKind =
  | Exclude<WalletTransactionType, 'payment'>
  | 'charge'
  | 'tickets'
  | 'vipDeposit'
  | 'ticketRefund'
  | 'vipDepositRefund';

export function getTransactionKind({ type, orderKind }: WalletTransaction): TransactionKind {
  if (type === 'payment') {
    return orderKind === 'tickets' || orderKind === 'vipDeposit' ? orderKind : 'charge';
  }
  if (type === 'refund' && orderKind === 'tickets') return 'ticketRefund';
  if (type === 'refund' && orderKind === 'vipDeposit') return 'vipDepositRefund';
  return type;
}

export function formatCoins(t: TFunction, count: number): string {
  return t('wallet.coins', { count, formattedCount: formatCount(count) });
}

/** Formats 12 as "+12 coins". */
export function formatSignedCoins(t: TFunction, coinsDelta: number): string {
  return (coinsDelta < 0 ? '−' : '+') + formatCoins(t, Math.abs(coinsDelta));
}
