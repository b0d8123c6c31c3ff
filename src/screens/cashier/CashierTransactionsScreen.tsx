import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CashierTransaction } from '@/api/schema';
import { RequestResolution } from '@/components/cashier/RequestResolution';
import { TransactionDetails } from '@/components/cashier/TransactionDetails';
import { formatTransactionType, TransactionRow } from '@/components/cashier/TransactionRow';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Sheet } from '@/components/ui/Sheet';
import { ReversalForm } from '@/forms/reversal/ReversalForm';
import { useCashierRequest, useCashierTransactions } from '@/hooks/useCashier';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';
import { formatCents } from '@/utils/money';

export function CashierTransactionsScreen({
  navigation,
}: Readonly<ScreenProps<'CashierTransactions'>>) {
  const { t } = useTranslation();
  const query = useCashierTransactions();
  const { mutation, storedQuery, unresolvedRequest, acknowledgeOutcome } = useCashierRequest();
  const [transaction, setTransaction] = useState<CashierTransaction>();

  function closeSheet() {
    setTransaction(undefined);
    void acknowledgeOutcome();
  }

  function reverseTransaction({ id, guestName, ...original }: CashierTransaction, reason: string) {
    const amountCents = Math.abs(original.amountCents);
    const values = { amount: formatCents(amountCents), name: guestName };
    mutation.mutate(
      { operation: 'reverseWalletTransaction', transactionId: id, reason, amountCents },
      {
        onSuccess() {
          showToast(t('cashier.transactions.reversedToast', values));
          closeSheet();
        },
      },
    );
  }

  if (unresolvedRequest) {
    return (
      <StackScreen title={t('cashier.transactions.title')}>
        <RequestResolution request={unresolvedRequest} onAcknowledge={closeSheet} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('cashier.transactions.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        query={query}
        items={query.data}
        isGrouped
        empty={{
          icon: 'receipt-long',
          title: t('cashier.transactions.emptyTitle'),
          message: t('cashier.transactions.emptyMessage'),
          action: {
            label: t('cashier.transactions.openCashier'),
            onPress: () => navigation.popTo('Cashier'),
          },
        }}
        renderItem={(item) => (
          <TransactionRow transaction={item} onPress={() => setTransaction(item)} />
        )}
      />
      {transaction && storedQuery.isSuccess && (
        <Sheet
          title={formatTransactionType(t, transaction.type)}
          onClose={() => !mutation.isPending && closeSheet()}
          footer={
            transaction.isReversible && (
              <ReversalForm
                transaction={transaction}
                isSubmitting={mutation.isPending}
                error={mutation.error}
                onSubmit={(reason) => reverseTransaction(transaction, reason)}
              />
            )
          }
        >
          <TransactionDetails transaction={transaction} />
        </Sheet>
      )}
    </StackScreen>
  );
}
