import { useTranslation } from 'react-i18next';

import type { WalletTransaction } from '@/api/schema';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatSignedCents } from '@/utils/money';
import { formatSignedCoins } from '@/utils/walletTransaction';

const stylesBySize = {
  row: { primary: 'amount', secondary: 'caption', alignItems: 'flex-end' },
  detail: { primary: 'largeFigure', secondary: 'bodyStrong', alignItems: 'flex-start' },
} as const;

interface TransactionAmountsProps {
  transaction: WalletTransaction;
  size: keyof typeof stylesBySize;
}

/** The money and the coins that a transaction moved. Coins lead when no money moved. */
export function TransactionAmounts({ transaction, size }: Readonly<TransactionAmountsProps>) {
  const { t } = useTranslation();
  const { amountCents, coinsDelta, isReversed } = transaction;
  const { primary, secondary, alignItems } = stylesBySize[size];
  const textDecorationLine = isReversed ? 'line-through' : 'none';
  const amountColor = amountCents > 0 ? 'success' : 'text';
  return (
    <YStack alignItems={alignItems} flexShrink={1}>
      {amountCents !== 0 && (
        <Text
          variant={primary}
          color={isReversed ? 'muted' : amountColor}
          textDecorationLine={textDecorationLine}
          isTabular
        >
          {formatSignedCents(amountCents)}
        </Text>
      )}
      {coinsDelta !== 0 && (
        <Text
          variant={amountCents === 0 ? primary : secondary}
          color={isReversed ? 'muted' : 'coin'}
          textDecorationLine={textDecorationLine}
        >
          {formatSignedCoins(t, coinsDelta)}
        </Text>
      )}
    </YStack>
  );
}
