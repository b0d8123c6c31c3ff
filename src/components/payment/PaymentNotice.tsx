import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Payment } from '@/hooks/usePayment';
import type { PaymentMethodChoice } from '@/hooks/usePaymentMethod';
import { formatCents } from '@/utils/money';

export interface PaymentNoticeProps {
  payment: Pick<Payment<unknown>, 'isSubmitting' | 'error' | 'cardFailure'>;
  choice: PaymentMethodChoice;
  offlineText: string;
}

/** The most pressing reason why a payment cannot start or has failed. */
export function PaymentNotice({
  payment: { isSubmitting, error, cardFailure },
  choice: { method, canPay, isWalletBlocked, missingCents },
  offlineText,
}: Readonly<PaymentNoticeProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isSubmitting) return null;
  if (!isOnline) return <Notice text={offlineText} />;
  if (method === 'wallet' && !canPay) {
    const text = isWalletBlocked
      ? t('errors.WALLET_BLOCKED')
      : t('checkout.method.insufficientBalance', { amount: formatCents(missingCents) });
    return <Notice tone="warning" text={text} />;
  }
  if (method === 'card' && cardFailure) {
    const tone = cardFailure === 'cancelled' ? 'info' : 'error';
    return <Notice tone={tone} text={t(`checkout.cardFailure.${cardFailure}`)} />;
  }
  // A refusal by the wallet refetches it, and is explained above for as long as it holds.
  if (hasErrorCode(error, 'INSUFFICIENT_BALANCE', 'WALLET_BLOCKED')) return null;
  return <ErrorNotice error={error} />;
}
