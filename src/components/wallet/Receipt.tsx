import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated } from 'react-native';

import type { WalletTransaction } from '@/api/schema';
import { CoinIcon } from '@/components/ui/Brand';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useServices } from '@/services/ServicesContext';
import { durationsMs } from '@/theme/metrics';
import { formatCents } from '@/utils/money';
import { formatSignedCoins } from '@/utils/walletTransaction';

interface ReceiptProps {
  transaction: WalletTransaction;
  onDismiss: () => void;
}

/** Confirms a cashier's operation beside the pay code, so that the next code stays scannable. */
export function Receipt({ transaction, onDismiss }: Readonly<ReceiptProps>) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const opacity = useAnimatedNumber(1, durationsMs.normal, 0);
  const { type, amountCents, coinsDelta, venueName = '', resultingBalanceCents } = transaction;
  const titleKey = type === 'payment' || type === 'topup' || type === 'payout' ? type : 'reversal';
  const title = t(`wallet.receipt.${titleKey}`, { amount: formatCents(Math.abs(amountCents)) });
  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [playHaptic, title]);
  return (
    <Animated.View style={{ opacity }}>
      <XStack
        alignItems="center"
        gap="$md"
        padding="$md"
        borderRadius="$card"
        backgroundColor="$successTonal"
      >
        <IconCircle name="check" size={44} color="onFill" fill="success" />
        <YStack accessible flex={1}>
          <XStack alignItems="center" columnGap="$sm" flexWrap="wrap">
            <Text variant="heading">{title}</Text>
            {coinsDelta !== 0 && (
              <XStack alignItems="center" gap="$xs">
                <CoinIcon size={14} />
                <Text variant="captionStrong">{formatSignedCoins(t, coinsDelta)}</Text>
              </XStack>
            )}
          </XStack>
          <Text variant="caption">
            {t('wallet.receipt.details', {
              venueName,
              balance: formatCents(resultingBalanceCents),
            })}
          </Text>
        </YStack>
        <IconButton
          icon="close"
          fill="none"
          size={32}
          label={t('wallet.receipt.dismiss')}
          onPress={onDismiss}
        />
      </XStack>
    </Animated.View>
  );
}
