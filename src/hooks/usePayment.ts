import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Order } from '@/api/schema';
import { describeOrderOutcome } from '@/i18n/describeOrderOutcome';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

import { useIdempotentMutation, type IdempotencyHeader } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useCardPayment, type CardOutcome } from './useCardPayment';
import { useIsScreenActive } from './useIsScreenActive';
import { ORDER_DEPENDENT_PATHS } from './useReceiptSubmission';

/** How soon the screen notices that the order of a deferred payment has expired. */
const ORDER_POLL_INTERVAL_MS = 15_000;

/** Why the guest must not place another order: the previous one has no outcome yet. */
export type UnresolvedReason = 'paying' | 'pending' | 'unconfirmed' | 'orderUnknown';

/** Why a card payment bought nothing. */
export type CardFailure = Exclude<CardOutcome, 'paid' | 'pending' | 'unconfirmed'> | 'expired';

export interface Payment<Input> {
  pay: (input: Input) => void;
  /** Sends the last order again with the same idempotency key. */
  resendOrder: () => void;
  isSubmitting: boolean;
  /** The server's refusal of the order. */
  error: unknown;
  cardFailure?: CardFailure;
  unresolvedReason?: UnresolvedReason;
}

type SendOrder<Input> = (
  api: ApiClient,
  input: Input,
  header: IdempotencyHeader,
) => Promise<{ data?: Order }>;

/** Places an order of any kind, pays it by card if it is pending, and calls `onPaid` once it is paid. */
export function usePayment<Input>(send: SendOrder<Input>, onPaid: () => void): Payment<Input> {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const isScreenActive = useIsScreenActive();
  const card = useCardPayment();
  const order = useIdempotentMutation({
    send,
    invalidates: ORDER_DEPENDENT_PATHS,
    onSuccess(placedOrder) {
      if (placedOrder.status === 'pending') card.mutate(placedOrder);
      else showToast(describeOrderOutcome(t, { outcome: 'paid', order: placedOrder }));
    },
  });

  // useUnfinishedPurchases completes a deferred payment, and invalidates this query when it has.
  const isDeferred = card.data === 'pending' || card.data === 'unconfirmed';
  const { data: deferredOrder } = useApiQuery(
    '/orders/{id}',
    { path: { id: card.variables?.id ?? '' } },
    { enabled: isDeferred && isScreenActive, refetchInterval: ORDER_POLL_INTERVAL_MS },
  );

  const isPaid = [order.data?.status, card.data, deferredOrder?.status].includes('paid');
  const handlePaid = useEffectEvent(() => {
    playHaptic('success');
    onPaid();
  });
  useEffect(() => {
    if (isPaid) handlePaid();
  }, [isPaid]);

  function pay(input: Input) {
    card.reset();
    order.mutate(input);
  }

  function getProgress(): Pick<Payment<Input>, 'cardFailure' | 'unresolvedReason'> {
    if (order.error && !isRefusal(order.error)) return { unresolvedReason: 'orderUnknown' };
    if (card.isPending || card.data === 'paid') return { unresolvedReason: 'paying' };
    if (card.data !== 'pending' && card.data !== 'unconfirmed') return { cardFailure: card.data };
    const hasExpired = deferredOrder?.status === 'failed' || deferredOrder?.status === 'refunded';
    return hasExpired ? { cardFailure: 'expired' } : { unresolvedReason: card.data };
  }

  return {
    ...getProgress(),
    pay,
    resendOrder: () => pay(order.variables as Input),
    isSubmitting: order.isPending || card.isPending || isPaid,
    error: isRefusal(order.error) ? order.error : null,
  };
}
