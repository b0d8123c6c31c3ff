import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOrderOutcome } from '@/i18n/describeOrderOutcome';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

import { useApiQuery } from './useApiQuery';
import { useCardPayment, type CardOutcome } from './useCardPayment';
import { useIsScreenActive } from './useIsScreenActive';
import { useOrderSubmission, type SendOrder, type UnresolvedOrder } from './useOrderSubmission';
import { ORDER_POLL_INTERVAL_MS } from './useUnconfirmedOrder';

/** A card payment that has no outcome yet. */
export type CardProgress = 'paying' | 'pending' | 'unconfirmed';

/** Why a card payment bought nothing. */
export type CardFailure = Exclude<CardOutcome, 'paid' | 'pending' | 'unconfirmed'>;

/** The guest must not place another order while `unresolvedOrder` or `cardProgress` is set. */
export interface Payment<Input> {
  pay: (input: Input, totalCents: number) => void;
  isSubmitting: boolean;
  /** The server's refusal of the order. */
  error: unknown;
  unresolvedOrder?: UnresolvedOrder;
  cardProgress?: CardProgress;
  cardFailure?: CardFailure;
}

/**
 * Places an order of any kind, pays it by card if it is pending, and calls `onPaid` once it is paid and
 * the screen is active. A payment without an outcome is restored by the next screen with the same `scope`.
 */
export function usePayment<Input>(
  scope: string,
  send: SendOrder<Input>,
  onPaid: () => void,
): Payment<Input> {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const isScreenActive = useIsScreenActive();
  const { mutation: card, hasUnconfirmedOrder } = useCardPayment(scope);
  const submission = useOrderSubmission(scope, send, (order) => {
    if (order.status === 'pending') card.mutate(order);
    else showToast(describeOrderOutcome(t, { outcome: 'paid', order }));
  });

  // useUnfinishedPurchases completes a deferred payment, and invalidates this query when it has.
  const isDeferred = card.data === 'pending' || card.data === 'unconfirmed';
  const { data: deferredOrder } = useApiQuery(
    '/orders/{id}',
    { path: { id: card.variables?.id ?? '' } },
    { enabled: isDeferred && isScreenActive, refetchInterval: ORDER_POLL_INTERVAL_MS },
  );

  const isPaid = [submission.placedOrder?.status, card.data, deferredOrder?.status].includes(
    'paid',
  );
  const handlePaid = useEffectEvent(() => {
    playHaptic('success');
    onPaid();
  });
  useEffect(() => {
    if (isPaid && isScreenActive) handlePaid();
  }, [isPaid, isScreenActive]);

  function getCardState(): Pick<Payment<Input>, 'cardFailure' | 'cardProgress'> {
    if (card.isIdle && hasUnconfirmedOrder) return { cardProgress: 'unconfirmed' };
    if (card.isPending || card.data === 'paid') return { cardProgress: 'paying' };
    if (card.data !== 'pending' && card.data !== 'unconfirmed') return { cardFailure: card.data };
    const hasExpired = deferredOrder?.status === 'failed' || deferredOrder?.status === 'refunded';
    return hasExpired ? { cardFailure: 'expired' } : { cardProgress: card.data };
  }

  return {
    ...getCardState(),
    pay(input, totalCents) {
      card.reset();
      submission.placeOrder(input, totalCents);
    },
    unresolvedOrder: submission.unresolvedOrder,
    isSubmitting: submission.isPending || card.isPending || isPaid,
    error: submission.refusal,
  };
}
