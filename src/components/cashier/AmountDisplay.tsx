import { useTranslation } from 'react-i18next';

import { CoinIcon } from '@/components/ui/Brand';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AMOUNT_RANGES_CENTS, countEarnedCoins, isAmountTooHigh } from '@/utils/cashier';
import { formatCents } from '@/utils/money';

interface AmountDisplayProps {
  mode: keyof typeof AMOUNT_RANGES_CENTS;
  amountCents: number;
}

export function AmountDisplay({ mode, amountCents }: Readonly<AmountDisplayProps>) {
  const { t } = useTranslation();
  const { minimum, maximum } = AMOUNT_RANGES_CENTS[mode];
  const isTooHigh = isAmountTooHigh(mode, amountCents);
  const coinCount = mode === 'chargeWallet' && !isTooHigh ? countEarnedCoins(amountCents) : 0;
  return (
    <YStack
      accessible
      aria-live="polite"
      flexGrow={0.5}
      alignItems="center"
      justifyContent="center"
    >
      <Text variant="bodyStrong" color="muted">
        {t(`cashier.${mode}.amount`)}
      </Text>
      <Text
        variant="cashierAmount"
        color={amountCents === 0 ? 'muted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isTabular
      >
        {formatCents(amountCents)}
      </Text>
      {coinCount > 0 ? (
        <XStack alignItems="center" gap={6}>
          <CoinIcon size={16} />
          <Text variant="captionStrong" color="coin">
            {t('cashier.guestEarns', { count: coinCount })}
          </Text>
        </XStack>
      ) : (
        <Text variant="captionStrong" color={isTooHigh ? 'error' : 'muted'}>
          {t('cashier.amountRange', {
            minimum: formatCents(minimum),
            maximum: formatCents(maximum),
          })}
        </Text>
      )}
    </YStack>
  );
}
