import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Wallet, WalletTransaction } from '@/api/schema';
import { ScreenList } from '@/components/screen/ScreenList';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useWalletTransactions } from '@/hooks/useWallet';

import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import { WalletCard } from './WalletCard';

/** The wallet card above the paged history. */
export function WalletContent({ walletQuery }: Readonly<{ walletQuery: LoadableQuery<Wallet> }>) {
  const { t } = useTranslation();
  const transactionsQuery = useWalletTransactions();
  const [selectedTransaction, setSelectedTransaction] = useState<WalletTransaction>();
  return (
    <>
      <ScreenList
        isGrouped
        query={transactionsQuery}
        items={transactionsQuery.data}
        renderItem={(transaction) => (
          <TransactionRow transaction={transaction} onSelect={setSelectedTransaction} />
        )}
        header={
          <>
            <WalletCard query={walletQuery} />
            <Section title={t('wallet.history.title')} />
          </>
        }
        skeleton={<SkeletonList count={3} height={64} />}
        empty={{
          icon: 'receipt-long',
          title: t('wallet.history.emptyTitle'),
          message: t('wallet.history.emptyMessage'),
        }}
        onRefresh={() => Promise.all([walletQuery.refetch(), transactionsQuery.refetch()])}
      />
      {selectedTransaction && (
        <TransactionSheet
          transaction={selectedTransaction}
          onClose={() => setSelectedTransaction(undefined)}
        />
      )}
    </>
  );
}
