import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { VoucherScan } from '@/api/schema';
import { appearanceByResult, formatUsedAt } from '@/components/door/describeScan';
import { ReadyPanel } from '@/components/scanner/ReadyPanel';
import { ResultPanel, type ResultContent } from '@/components/scanner/ResultPanel';
import { ScanErrorPanel } from '@/components/scanner/ScanErrorPanel';
import { ScannerScreen } from '@/components/scanner/ScannerScreen';
import { ScanNextButton } from '@/components/scanner/ScanNextButton';
import { useQrScanner } from '@/hooks/useQrScanner';
import { useServerTime } from '@/hooks/useServerTime';
import { useVoucherScan } from '@/hooks/useVoucherScan';
import { getPhoneTimeZone } from '@/utils/time';

function describeVoucher(t: TFunction, voucher: VoucherScan, nowMs: number): ResultContent {
  const isValid = voucher.result === 'valid';
  const guestRow = { label: t('staff.voucher.guest'), value: voucher.guestName };
  const usageRows = [
    { label: t('door.scanned'), value: formatUsedAt(t, voucher.usedAt, getPhoneTimeZone(), nowMs) },
    { label: t('door.scannedBy'), value: voucher.usedByName },
  ];
  return {
    ...appearanceByResult[voucher.result],
    headline: t(`door.results.${voucher.result}`),
    subject: voucher.title,
    message: isValid ? t('staff.voucher.handOut') : undefined,
    rows: isValid ? [guestRow] : [guestRow, ...usageRows],
  };
}

export function VoucherScannerScreen() {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const scan = useVoucherScan();
  const scanner = useQrScanner(async (qrPayload) => {
    await scan.mutateAsync(qrPayload);
    return 'ignoreSubject';
  });

  function scanNext() {
    scan.reset();
    scanner.reset();
  }

  const result = scan.data && describeVoucher(t, scan.data, nowMs);
  return (
    <ScannerScreen
      title={t('staff.voucher.title')}
      scanner={scanner}
      viewfinderColor={result?.tone}
    >
      {result && (
        <ResultPanel
          key={scan.submittedAt}
          {...result}
          footer={<ScanNextButton onPress={scanNext} />}
        />
      )}
      {scan.isError && (
        <ScanErrorPanel
          key={scan.submittedAt}
          error={scan.error}
          onRetry={scanner.retry}
          onScanNext={scanNext}
        />
      )}
      {(scan.isIdle || scan.isPending) && (
        <ReadyPanel hint={t('staff.voucher.hint')} isChecking={scan.isPending} />
      )}
    </ScannerScreen>
  );
}
