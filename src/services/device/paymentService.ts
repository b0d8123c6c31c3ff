import { storeBilling, type StoreBillingModule } from '../../../modules/store-billing';
import type { PaymentService } from '../paymentService';

/** Pays through StoreKit. Without the native module, the service is unavailable and has no purchases. */
export function createStorePaymentService(
  store: StoreBillingModule | null = storeBilling,
): PaymentService {
  return {
    provider: 'appStore',
    isAvailable: store?.canMakePayments() ?? false,
    hasProduct: async (productId) => store?.hasProduct(productId) ?? false,
    async purchase({ orderId, productId, quantity }) {
      // If StoreKit rejects and still takes the money, the purchase arrives as an unfinished one.
      const result = await store?.purchase(orderId, productId, quantity).catch(() => undefined);
      return result ?? { status: 'failed' };
    },
    listUnfinishedPurchases: async () => store?.listUnfinishedPurchases() ?? [],
    finishPurchase: async (transactionId) => store?.finishPurchase(transactionId),
    subscribeToPurchases(listener) {
      const subscription = store?.addListener('onTransactionUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
