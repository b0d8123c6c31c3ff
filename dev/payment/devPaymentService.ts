import type { PaymentService } from '@/services/paymentService';

export const devPaymentService: PaymentService = { isAvailable: false };
