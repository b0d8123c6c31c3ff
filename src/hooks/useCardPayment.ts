import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import { invalidatePaths } from '@/api/queryCache';
import type { Order, ReceiptOutcome } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';

import { ORDER_DEPENDENT_PATHS, useReceiptSubmission } from './useReceiptSubmission';

const MUTATION_KEY = ['card-payment'];

/** `unconfirmed` is a purchase that the store has taken and the server has not recorded yet. */
export type CardOutcome = ReceiptOutcome | 'failed' | 'cancelled' | 'pending' | 'unconfirmed';

export const useIsPayingByCard = (): boolean => useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

/** Pays a pending order through the payment service. Every ending is a CardOutcome, not an error. */
export function useCardPayment() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { paymentService } = useServices();
  const submitReceipt = useReceiptSubmission();

  async function cancelOrder(id: string): Promise<void> {
    // If this request fails, the server releases the reservation when it expires.
    await api.POST('/orders/{id}/cancel', { params: { path: { id } } }).catch(() => {});
    await invalidatePaths(queryClient, ORDER_DEPENDENT_PATHS);
  }

  async function payOrder({ id, productId = '', quantity }: Order): Promise<CardOutcome> {
    const result = await paymentService.purchase({ orderId: id, productId, quantity });
    if (result.status === 'paid') {
      return submitReceipt(result.purchase).then(
        ({ outcome }) => outcome,
        () => 'unconfirmed',
      );
    }
    if (result.status !== 'pending') await cancelOrder(id);
    return result.status;
  }

  return useMutation({ mutationKey: MUTATION_KEY, mutationFn: payOrder });
}
