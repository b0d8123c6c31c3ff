import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { CashierTransaction, WalletTransactionType } from '@/api/schema';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSignedCents } from '@/utils/money';
import { formatDayAndTime } from '@/utils/time';

const iconByType: Partial<Record<WalletTransactionType, IconName>> = {
  payment: 'local-bar',
  topup: 'add',
  payout: 'payments',
  reversal: 'undo',
};

export const formatTransactionType = (t: TFunction, type: WalletTransactionType): string =>
  t(`cashier.transactions.types.${type}`, { defaultValue: t('cashier.transactions.otherType') });

interface TransactionRowProps {
  transaction: CashierTransaction;
  onPress: () => void;
}

export function TransactionRow({ transaction, onPress }: Readonly<TransactionRowProps>) {
  const { t } = useTranslation();
  const { type, guestName, createdAt, timeZone, isReversed } = transaction;
  const subtitle = `${formatTransactionType(t, type)} · ${formatDayAndTime(createdAt, timeZone)}`;
  const amount = formatSignedCents(transaction.amountCents);
  const status = isReversed ? t('cashier.transactions.reversed') : undefined;
  return (
    <ListRow
      title={guestName}
      subtitle={subtitle}
      accessibleLabel={[guestName, subtitle, amount, status].filter(Boolean).join(', ')}
      leading={<IconCircle name={iconByType[type] ?? 'receipt-long'} color="accent" />}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <YStack alignItems="flex-end">
          <Text
            variant="amount"
            color={isReversed ? 'muted' : 'text'}
            textDecorationLine={isReversed ? 'line-through' : 'none'}
            isTabular
          >
            {amount}
          </Text>
          {status && (
            <Text variant="caption" color="muted">
              {status}
            </Text>
          )}
        </YStack>
      }
    />
  );
}
