import type { TFunction } from 'i18next';

import type { ReceiptResult } from '@/api/schema';
import { formatCents } from '@/utils/money';

/** Returns what the guest got for a payment, or where its money went. */
export function describeOrderOutcome(t: TFunction, { outcome, order }: ReceiptResult): string {
  if (outcome !== 'paid') return t(`checkout.outcome.${outcome}`);
  return t(`checkout.outcome.${order.kind}`, {
    count: order.quantity,
    amount: formatCents(order.totalCents),
  });
}
