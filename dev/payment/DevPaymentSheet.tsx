import { Button } from '@/components/ui/Button';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { formatCents } from '@/utils/money';

import {
  APPROVAL_DELAY_SECONDS,
  parseUnitPriceCents,
  usePaymentPromptStore,
} from './devPaymentService';

/** Stands in for the store's payment sheet, and lets the developer choose the outcome. */
export function DevPaymentSheet() {
  const prompt = usePaymentPromptStore((state) => state.prompt);
  if (!prompt) return null;
  const { request, resolve } = prompt;
  const totalCents = request.quantity * parseUnitPriceCents(request.productId);
  return (
    <Sheet title="Test payment" onClose={() => resolve('cancelled')}>
      <ListGroup>
        <DetailRow label="Product" value={`${request.quantity} × ${request.productId}`} />
        <DetailRow label="Amount" value={formatCents(totalCents)} />
      </ListGroup>
      <Notice text="Development only. No money is charged." />
      <Button label="Approve payment" onPress={() => resolve('paid')} />
      <Button
        label={`Approve in ${APPROVAL_DELAY_SECONDS} seconds`}
        variant="secondary"
        onPress={() => resolve('pending')}
      />
      <Button label="Fail payment" variant="destructive" onPress={() => resolve('failed')} />
      <Button label="Cancel payment" variant="plain" onPress={() => resolve('cancelled')} />
    </Sheet>
  );
}
