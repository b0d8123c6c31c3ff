import { QrCountdown } from '@/components/ui/QrCode';
import { YStack } from '@/components/ui/Stack';
import { usePayCode } from '@/hooks/usePayCode';

import { PayCodeImage } from './PayCodeImage';
import { Receipt } from './Receipt';

/** The rotating pay code with its countdown, and the receipt of a cashier's operation. `size` is the code's width. */
export function PayCodePanel({ size }: Readonly<{ size: number }>) {
  const state = usePayCode();
  const { payCode, receipt, dismissReceipt } = state;
  return (
    <YStack alignSelf="stretch" alignItems="center" gap="$sm">
      <PayCodeImage state={state} size={size} />
      <YStack minHeight={18}>
        {payCode && <QrCountdown rotatesAtMs={Date.parse(payCode.rotatesAt)} />}
      </YStack>
      {receipt && (
        <YStack alignSelf="stretch" marginTop="$sm">
          <Receipt key={receipt.id} transaction={receipt} onDismiss={dismissReceipt} />
        </YStack>
      )}
    </YStack>
  );
}
