import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PaymentMethodChoice } from '@/hooks/usePaymentMethod';
import { formatCents } from '@/utils/money';

/** Says why the wallet cannot pay the total, and offers a top-up where that helps. */
export function WalletShortage({
  choice: { isWalletBlocked, missingCents },
}: Readonly<{ choice: PaymentMethodChoice }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isWalletBlocked) return <Notice tone="warning" text={t('errors.WALLET_BLOCKED')} />;
  return (
    <XStack
      alignItems="center"
      gap="$md"
      padding="$md"
      borderRadius="$tile"
      backgroundColor="$warningTonal"
    >
      <YStack accessible flex={1}>
        <Text variant="captionStrong" color="warning">
          {t('errors.INSUFFICIENT_BALANCE')}
        </Text>
        <Text variant="caption">
          {t('checkout.method.missing', { amount: formatCents(missingCents) })}
        </Text>
      </YStack>
      <Button
        label={t('checkout.topUp.title')}
        icon="add"
        variant="contrast"
        size="small"
        onPress={() => navigation.navigate('TopUp', { missingCents })}
      />
    </XStack>
  );
}
