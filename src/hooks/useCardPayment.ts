import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import { invalidatePaths } from '@/api/queryCache';
import type { Order, ReceiptOutcome } from '@/api/schema';
import type { PurchaseResult } from '@/services/paymentService';
import { useServices } from '@/services/ServicesContext';
import { getServerTimeMs } from '@/stores/serverClock';

import { ORDER_DEPENDENT_PATHS, useReceiptSubmission } from './useReceiptSubmission';
import { useUnconfirmedOrder } from './useUnconfirmedOrder';

const MUTATION_KEY = ['card-payment'];

/** `unconfirmed` is a purchase that the store has taken and the server has not recorded yet. */
export type CardOutcome = ReceiptOutcome | PurchaseResult['status'] | 'expired' | 'unconfirmed';

export const useIsPayingByCard = (): boolean => useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

/** Pays a pending order through the payment service. Every ending is a CardOutcome, not an error. */
export function useCardPayment(scope: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { paymentService } = useServices();
  const submitReceipt = useReceiptSubmission();
  const { hasUnconfirmedOrder, storeOrderId } = useUnconfirmedOrder(scope);

  async function cancelOrder(id: string): Promise<void> {
    // If this request fails, the server releases the reservation when it expires.
    await api.POST('/orders/{id}/cancel', { params: { path: { id } } }).catch(() => {});
    await invalidatePaths(queryClient, ORDER_DEPENDENT_PATHS);
  }

  async function payOrder(order: Order): Promise<CardOutcome> {
    const { id, productId = '', quantity, expiresAt } = order;
    // A resent order gets its original response, which is still `pending` after the expiry.
    if (expiresAt && Date.parse(expiresAt) <= getServerTimeMs()) return 'expired';

    // A guest who left while the order was being placed gets no payment sheet over another screen.
    const result: PurchaseResult = navigation.isFocused()
      ? await paymentService.purchase({ orderId: id, productId, quantity })
      : { status: 'cancelled' };
    if (result.status === 'paid') {
      await storeOrderId(id);
      const outcome = await submitReceipt(result.purchase).then(
        (receiptResult) => receiptResult.outcome,
        () => 'unconfirmed' as const,
      );
      if (outcome !== 'unconfirmed') await storeOrderId(null);
      return outcome;
    }
    if (result.status !== 'pending') await cancelOrder(id);
    return result.status;
  }

  const mutation = useMutation({ mutationKey: MUTATION_KEY, mutationFn: payOrder });
  return { mutation, hasUnconfirmedOrder };
}
