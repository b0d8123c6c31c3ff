import { useTranslation } from 'react-i18next';

import { BrandGradient } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';

interface TopUpBalanceProps {
  balanceCents: number;
  /** 0 while no valid amount is entered. */
  topUpCents: number;
}

export function TopUpBalance({ balanceCents, topUpCents }: Readonly<TopUpBalanceProps>) {
  const { t } = useTranslation();
  return (
    <Theme name="dark">
      <Card accessible>
        <BrandGradient />
        <YStack gap={2}>
          <Text variant="captionStrong">{t('checkout.topUp.balance')}</Text>
          <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(balanceCents)}
          </Text>
          <Text variant="caption">
            {topUpCents > 0
              ? t('checkout.topUp.newBalance', { amount: formatCents(balanceCents + topUpCents) })
              : t('checkout.topUp.balanceHint')}
          </Text>
        </YStack>
      </Card>
    </Theme>
  );
}
