import { useTranslation } from 'react-i18next';

import { QrCode } from '@/components/ui/QrCode';
import type { PayCodeState } from '@/hooks/usePayCode';

import { CodePlaceholder } from './CodePlaceholder';

/** The pay code, or a square of the same size that says why there is none. */
export function PayCodeImage({ state, size }: Readonly<{ state: PayCodeState; size: number }>) {
  const { t } = useTranslation();
  return state.payCode ? (
    <QrCode payload={state.payCode.qrPayload} label={t('wallet.payCode.title')} size={size} />
  ) : (
    <CodePlaceholder
      size={size}
      offlineText={t('wallet.payCode.offline')}
      error={state.error}
      onRetry={() => void state.refetch()}
    />
  );
}
