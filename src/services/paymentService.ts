export interface PaymentService {
  /** Whether this phone can pay by card. */
  isAvailable: boolean;
}
