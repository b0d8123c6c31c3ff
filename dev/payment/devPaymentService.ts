import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type {
  PaymentService,
  Purchase,
  PurchaseRequest,
  PurchaseResult,
} from '@/services/paymentService';

const STORAGE_KEY = 'dev-unfinished-purchases';
/** Like a real store, this one has a product for some prices only. */
const PRICE_STEP_CENTS = 50;
export const APPROVAL_DELAY_SECONDS = 10;

interface PaymentPrompt {
  request: PurchaseRequest;
  resolve: (status: PurchaseResult['status']) => void;
}

/** Holds the payment that DevPaymentSheet presents. */
export const usePaymentPromptStore = create<{ prompt: PaymentPrompt | null }>(() => ({
  prompt: null,
}));

const listeners = new Set<() => void>();

export const parseUnitPriceCents = (productId: string): number =>
  Number(productId.replace('eur_', ''));

async function loadPurchases(): Promise<Purchase[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

const savePurchases = (purchases: Purchase[]) =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchases));

/** Stores a purchase whose receipt is the unsigned JSON that server/dev/fake/store.go accepts. */
async function addPurchase(request: PurchaseRequest): Promise<Purchase> {
  const transactionId = randomUUID();
  const receipt = JSON.stringify({ transactionId, ...request });
  const purchase = { transactionId, orderId: request.orderId, receipt };
  await savePurchases([...(await loadPurchases()), purchase]);
  return purchase;
}

async function approvePendingPurchase(request: PurchaseRequest): Promise<void> {
  await addPurchase(request);
  listeners.forEach((listener) => listener());
}

export const devPaymentService: PaymentService = {
  provider: 'appStore',
  isAvailable: true,
  hasProduct: async (productId) => parseUnitPriceCents(productId) % PRICE_STEP_CENTS === 0,
  async purchase(request) {
    const status = await new Promise<PurchaseResult['status']>((resolve) =>
      usePaymentPromptStore.setState({ prompt: { request, resolve } }),
    );
    usePaymentPromptStore.setState({ prompt: null });
    if (status === 'pending') {
      setTimeout(() => approvePendingPurchase(request), APPROVAL_DELAY_SECONDS * 1000);
    }
    return status === 'paid' ? { status, purchase: await addPurchase(request) } : { status };
  },
  listUnfinishedPurchases: loadPurchases,
  async finishPurchase(transactionId) {
    const purchases = await loadPurchases();
    await savePurchases(purchases.filter((purchase) => purchase.transactionId !== transactionId));
  },
  subscribeToPurchases(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
