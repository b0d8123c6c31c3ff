import { useTranslation } from 'react-i18next';

import type { CashierTransaction } from '@/api/schema';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatSignedCents } from '@/utils/money';
import { formatDayAndTime } from '@/utils/time';

import { formatCoinsDelta } from './describeOutcome';

export function TransactionDetails({ transaction }: Readonly<{ transaction: CashierTransaction }>) {
  const { t } = useTranslation();
  const { type, coinsDelta, tender, description, isReversed, isReversible } = transaction;
  const needsAdmin = (type === 'payment' || type === 'topup') && !isReversed && !isReversible;
  return (
    <>
      <ListGroup>
        <DetailRow label={t('cashier.guest')} value={transaction.guestName} />
        <DetailRow label={t('cashier.amount')} value={formatSignedCents(transaction.amountCents)} />
        {coinsDelta !== 0 && (
          <DetailRow label={t('cashier.coins')} value={formatCoinsDelta(coinsDelta)} />
        )}
        {tender && <DetailRow label={t('cashier.tender')} value={t(`cashier.tenders.${tender}`)} />}
        <DetailRow
          label={t('cashier.time')}
          value={formatDayAndTime(transaction.createdAt, transaction.timeZone)}
        />
        <DetailRow label={t('cashier.venue')} value={transaction.venueName} />
        <DetailRow label={t('cashier.staff')} value={transaction.staffName} />
        {description !== '' && (
          <DetailRow label={t('cashier.transactions.reason')} value={description} />
        )}
      </ListGroup>
      {isReversed && <Notice text={t('errors.ALREADY_REVERSED')} />}
      {needsAdmin && <Notice text={t('cashier.transactions.notReversible')} />}
    </>
  );
}
