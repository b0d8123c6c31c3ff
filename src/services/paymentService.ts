import type { CardProvider } from '@/api/schema';

export interface PurchaseRequest {
  orderId: string;
  productId: string;
  quantity: number;
}

/** A payment that the provider has taken. The provider keeps it until it is finished. */
export interface Purchase {
  transactionId: string;
  orderId: string;
  /** Opaque to the app. The server verifies it. */
  receipt: string;
}

/** A `pending` payment awaits an approval, and becomes an unfinished purchase if it gets one. */
export type PurchaseResult =
  { status: 'paid'; purchase: Purchase } | { status: 'failed' | 'cancelled' | 'pending' };

export interface PaymentService {
  /** Names the verifier of this service's receipts on the server. */
  provider: CardProvider;
  /** Whether this phone can pay by card. */
  isAvailable: boolean;
  hasProduct: (productId: string) => Promise<boolean>;
  /** Presents the provider's payment sheet. It never rejects: an error is a `failed` payment. */
  purchase: (request: PurchaseRequest) => Promise<PurchaseResult>;
  listUnfinishedPurchases: () => Promise<Purchase[]>;
  /** Makes the provider forget a purchase. Call it only after the server has recorded the receipt. */
  finishPurchase: (transactionId: string) => Promise<void>;
  /** Calls `listener` when a purchase arrives outside `purchase`. The result unsubscribes. */
  subscribeToPurchases: (listener: () => void) => () => void;
}
