import { useTranslation } from 'react-i18next';

import type { QrPayloads } from '@/api/schema';
import { QrCode, QrCountdown } from '@/components/ui/QrCode';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { YStack } from '@/components/ui/Stack';
import { CodePlaceholder } from '@/components/wallet/CodePlaceholder';
import { useBrightScreen } from '@/hooks/useBrightScreen';
import { useFullScreenCodeSize } from '@/hooks/useFullScreenCodeSize';
import { useServerTime } from '@/hooks/useServerTime';
import { selectQrPayload } from '@/utils/qrPayloads';

/** Payloads change at multiples of this step. */
const ROTATION_INTERVAL_MS = 30_000;

/** A voucher's rotating code. Fetched payloads keep rotating offline until they run out. */
export function VoucherCode({ query }: Readonly<{ query: LoadableQuery<QrPayloads> }>) {
  const { t } = useTranslation();
  const size = useFullScreenCodeSize();
  const nowMs = useServerTime(ROTATION_INTERVAL_MS);
  useBrightScreen();
  // The estimated server time can lag behind the response's, which would precede the first payload.
  const payload =
    query.data &&
    selectQrPayload(query.data.series, Math.max(nowMs, Date.parse(query.data.serverTime)));
  if (!payload) {
    return (
      <CodePlaceholder
        size={size}
        offlineText={t('bonus.vouchers.offline')}
        error={query.error}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <YStack alignItems="center" gap="$sm">
      <QrCode payload={payload.text} label={t('bonus.vouchers.codeLabel')} size={size} />
      <QrCountdown rotatesAtMs={payload.rotatesAtMs} />
    </YStack>
  );
}
