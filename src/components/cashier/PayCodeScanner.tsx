import { useTranslation } from 'react-i18next';

import type { VenueTender } from '@/api/schema';
import { ReadyPanel } from '@/components/scanner/ReadyPanel';
import { ScannerScreen } from '@/components/scanner/ScannerScreen';
import { Button } from '@/components/ui/Button';
import { useQrScanner } from '@/hooks/useQrScanner';
import type { CashierMode } from '@/utils/cashier';
import { formatCents } from '@/utils/money';

interface PayCodeScannerProps {
  mode: CashierMode;
  amountCents: number;
  venueName: string;
  tender: VenueTender | undefined;
  isSubmitting: boolean;
  /** Called once per mount, so that one amount is never taken from two wallets. */
  onScan: (qrPayload: string) => void;
  onCancel: () => void;
}

export function PayCodeScanner({
  mode,
  amountCents,
  venueName,
  tender,
  isSubmitting,
  onScan,
  onCancel,
}: Readonly<PayCodeScannerProps>) {
  const { t } = useTranslation();
  const scanner = useQrScanner(async (qrPayload) => {
    onScan(qrPayload);
    return 'pause';
  });
  const hintParts = [venueName, tender && t(`cashier.tenders.${tender}`), t('cashier.scanHint')];
  return (
    <ScannerScreen title={t(`cashier.${mode}.title`)} scanner={scanner}>
      <ReadyPanel
        title={t(`cashier.${mode}.scanning`, { amount: formatCents(amountCents) })}
        hint={hintParts.filter(Boolean).join(' · ')}
        isChecking={isSubmitting}
        footer={
          <Button
            label={t('common.cancel')}
            variant="secondary"
            size="staff"
            isDisabled={isSubmitting}
            onPress={onCancel}
          />
        }
      />
    </ScannerScreen>
  );
}
