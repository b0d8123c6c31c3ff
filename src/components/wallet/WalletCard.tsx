import { useTranslation } from 'react-i18next';

import type { Wallet } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { Perforation } from '@/components/ui/Perforation';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePayCode } from '@/hooks/usePayCode';

import { BalancePanel } from './BalancePanel';
import { BlockedWalletCard } from './BlockedWalletCard';
import { PayCodePreview } from './PayCodePreview';
import { Receipt } from './Receipt';

/** The balance and the pay code as one ticket, with any receipt or warning below. */
export function WalletCard({ query }: Readonly<{ query: LoadableQuery<Wallet> }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const payCodeState = usePayCode();
  const { receipt, dismissReceipt } = payCodeState;
  return (
    <>
      <BlockedWalletCard wallet={query.data} />
      <Card padding={0}>
        <BalancePanel query={query} />
        <Perforation />
        <PayCodePreview state={payCodeState} />
      </Card>
      {receipt && <Receipt key={receipt.id} transaction={receipt} onDismiss={dismissReceipt} />}
      {isOnline && query.data && query.error && (
        <Notice tone="warning" text={t('wallet.balanceOutdated')} />
      )}
      <OfflineNotice text={t('wallet.topUpOffline')} />
    </>
  );
}
