import type { TFunction } from 'i18next';

import { hasErrorCode } from '@/api/ApiError';
import type { CashierOperation, CashierReceipt, VenueTender } from '@/api/schema';
import type { ResultContent, ResultRow } from '@/components/scanner/ResultPanel';
import { translateError } from '@/i18n/translateError';
import { formatCents } from '@/utils/money';
import { formatDayAndTime, getPhoneTimeZone } from '@/utils/time';

export const formatCoinsDelta = (coinsDelta: number): string =>
  `${coinsDelta > 0 ? '+' : '−'}${Math.abs(coinsDelta)}`;

export function describeReceipt(
  t: TFunction,
  { operation, tender }: { operation: CashierOperation; tender?: VenueTender },
  receipt: CashierReceipt,
): ResultContent {
  const rows: ResultRow[] = [{ label: t('cashier.guest'), value: receipt.guestName }];
  if (receipt.coinsDelta !== 0) {
    rows.push({ label: t('cashier.coins'), value: formatCoinsDelta(receipt.coinsDelta) });
  }
  if (tender && operation === 'topUpWalletAtVenue') {
    rows.push({ label: t('cashier.tender'), value: t(`cashier.tenders.${tender}`) });
  }
  rows.push({
    label: t('cashier.time'),
    value: formatDayAndTime(receipt.createdAt, getPhoneTimeZone()),
  });
  return {
    tone: 'success',
    icon: 'check',
    headline: t(`cashier.${operation}.completed`),
    amount: formatCents(Math.abs(receipt.amountCents)),
    message: tender && operation === 'payOutWallet' ? t(`cashier.handOver.${tender}`) : undefined,
    rows,
  };
}

export function describeRefusal(
  t: TFunction,
  { operation, amountCents }: { operation: CashierOperation; amountCents: number },
  error: unknown,
): ResultContent {
  const subject = operation === 'payOutWallet' ? undefined : formatCents(amountCents);
  if (hasErrorCode(error, 'INSUFFICIENT_BALANCE')) {
    return {
      tone: 'error',
      icon: 'credit-card-off',
      headline: translateError(t, error),
      subject,
      message: t('cashier.insufficientHint'),
    };
  }
  return {
    tone: 'error',
    icon: 'close',
    headline: t(`cashier.${operation}.failed`),
    subject,
    message: `${translateError(t, error)} ${t('cashier.noMoneyMoved')}`,
  };
}
