import { useTranslation } from 'react-i18next';

import type { WalletTransaction } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/Icon';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { XStack } from '@/components/ui/Stack';
import { formatCents, formatCount } from '@/utils/money';
import { formatCalendarDate, getPhoneTimeZone, toWallClock } from '@/utils/time';
import { getTransactionKind } from '@/utils/walletTransaction';

import { TransactionAmounts } from './TransactionAmounts';
import { transactionIcons } from './transactionIcons';

/** An ID starts with its timestamp, so its end tells transactions apart. */
const REFERENCE_LENGTH = 8;

interface TransactionSheetProps {
  transaction: WalletTransaction;
  onClose: () => void;
}

function getDescriptionKey({ type }: WalletTransaction) {
  if (type === 'reversal') return 'reason';
  return type === 'coinRedeem' ? 'reward' : 'event';
}

export function TransactionSheet({ transaction, onClose }: Readonly<TransactionSheetProps>) {
  const { t } = useTranslation();
  const { id, venueName, description, tender, timeZone = getPhoneTimeZone() } = transaction;
  const kind = getTransactionKind(transaction);
  const [date = '', time] = toWallClock(transaction.createdAt, timeZone).split('T');
  const rows = [
    ['date', `${formatCalendarDate(date)}, ${time}`],
    ['venue', venueName],
    [getDescriptionKey(transaction), description],
    ['tender', tender && t(`wallet.tenders.${tender}`)],
    ['resultingBalance', formatCents(transaction.resultingBalanceCents)],
    ['resultingCoins', formatCount(transaction.resultingCoinBalance)],
    ['reference', id.slice(-REFERENCE_LENGTH).toUpperCase()],
  ] as const;
  return (
    <Sheet title={t(`wallet.kinds.${kind}`)} onClose={onClose}>
      <XStack alignItems="center" flexWrap="wrap" gap="$md" paddingBottom="$xs">
        <IconCircle name={transactionIcons[kind]} size={56} color="accent" fill="accentTonal" />
        <TransactionAmounts transaction={transaction} size="detail" />
        {transaction.isReversed && <Badge label={t('wallet.history.reversed')} tone="warning" />}
      </XStack>
      <ListGroup>
        {rows.map(([key, value]) =>
          value ? <DetailRow key={key} label={t(`wallet.detail.${key}`)} value={value} /> : null,
        )}
      </ListGroup>
    </Sheet>
  );
}
