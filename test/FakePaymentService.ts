import type { PaymentService } from '@/services/paymentService';

export class FakePaymentService implements PaymentService {
  isAvailable = true;
}
