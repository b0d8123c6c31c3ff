import type { StoreBillingModule } from '../../../../modules/store-billing';
import { createStorePaymentService } from '../paymentService';

const request = { orderId: 'order-1', productId: 'eur_1800', quantity: 2 };

const createStore = (overrides: Partial<StoreBillingModule>): StoreBillingModule => ({
  canMakePayments: () => true,
  hasProduct: jest.fn(),
  purchase: jest.fn(),
  listUnfinishedPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  addListener: jest.fn(),
  ...overrides,
});

test('is unavailable without the native module', () => {
  expect(createStorePaymentService(null).isAvailable).toBe(false);
});

test('is unavailable when the device restricts payments', () => {
  const store = createStore({ canMakePayments: () => false });

  expect(createStorePaymentService(store).isAvailable).toBe(false);
});

test('passes the order ID, product and quantity to the store', async () => {
  const store = createStore({ purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }) });

  await createStorePaymentService(store).purchase(request);

  expect(store.purchase).toHaveBeenCalledWith('order-1', 'eur_1800', 2);
});

test('reports an error of the store as a failed payment', async () => {
  const store = createStore({ purchase: () => Promise.reject(new Error('network error')) });

  expect(await createStorePaymentService(store).purchase(request)).toEqual({ status: 'failed' });
});
