import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { WalletTransaction } from '@/api/schema';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';
import { formatSignedCents } from '@/utils/money';
import { formatSignedCoins, getTransactionKind } from '@/utils/walletTransaction';

import { TransactionAmounts } from './TransactionAmounts';
import { transactionIcons } from './transactionIcons';

interface TransactionRowProps {
  transaction: WalletTransaction;
  onSelect: (transaction: WalletTransaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  onSelect,
}: Readonly<TransactionRowProps>) {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormat();
  const { amountCents, coinsDelta, venueName, description, isReversed } = transaction;
  const kind = getTransactionKind(transaction);
  const specificTitle =
    (kind === 'charge' && venueName) ||
    ((kind === 'tickets' || kind === 'coinRedeem') && description);
  const title = specificTitle || t(`wallet.kinds.${kind}`);
  const time = formatRecentTime(transaction.createdAt, transaction.timeZone);
  const subtitle = isReversed ? `${t('wallet.history.reversed')} · ${time}` : time;
  const labelParts = [
    title,
    amountCents && formatSignedCents(amountCents),
    coinsDelta && formatSignedCoins(t, coinsDelta),
    subtitle,
  ];
  return (
    <ListRow
      leading={<IconCircle name={transactionIcons[kind]} />}
      title={title}
      subtitle={subtitle}
      trailing={<TransactionAmounts transaction={transaction} size="row" />}
      accessibleLabel={labelParts.filter(Boolean).join(', ')}
      hasChevron={false}
      onPress={() => onSelect(transaction)}
    />
  );
});
