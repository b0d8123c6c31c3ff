import type {
  PaymentService,
  Purchase,
  PurchaseRequest,
  PurchaseResult,
} from '@/services/paymentService';

export class FakePaymentService implements PaymentService {
  readonly provider = 'appStore';
  isAvailable = true;
  /** How each call of `purchase` ends. */
  outcome: PurchaseResult['status'] = 'paid';
  missingProductIds: string[] = [];
  unfinishedPurchases: Purchase[] = [];
  readonly requests: PurchaseRequest[] = [];
  private readonly listeners = new Set<() => void>();

  async hasProduct(productId: string): Promise<boolean> {
    return !this.missingProductIds.includes(productId);
  }

  async purchase(request: PurchaseRequest): Promise<PurchaseResult> {
    this.requests.push(request);
    return this.outcome === 'paid'
      ? { status: 'paid', purchase: this.addPurchase(request.orderId) }
      : { status: this.outcome };
  }

  async listUnfinishedPurchases(): Promise<Purchase[]> {
    return [...this.unfinishedPurchases];
  }

  async finishPurchase(transactionId: string): Promise<void> {
    this.unfinishedPurchases = this.unfinishedPurchases.filter(
      (purchase) => purchase.transactionId !== transactionId,
    );
  }

  subscribeToPurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Adds an unfinished purchase without notifying the app. */
  addPurchase(orderId: string): Purchase {
    const purchase = {
      transactionId: `transaction-${orderId}`,
      orderId,
      receipt: `receipt-${orderId}`,
    };
    this.unfinishedPurchases.push(purchase);
    return purchase;
  }

  approvePendingPurchase(orderId: string): void {
    this.addPurchase(orderId);
    this.listeners.forEach((listener) => listener());
  }
}
