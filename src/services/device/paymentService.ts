import type { PaymentService } from '../paymentService';

export const createStorePaymentService = (): PaymentService => ({ isAvailable: false });
