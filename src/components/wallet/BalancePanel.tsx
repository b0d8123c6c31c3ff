import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Wallet } from '@/api/schema';
import { BrandGradient, BrandMark, CoinIcon } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents } from '@/utils/money';
import { formatCoins } from '@/utils/walletTransaction';

import { MissingBalance } from './MissingBalance';

/** From €1,000.00, the balance does not fit a narrow phone at its full size. */
const LONG_BALANCE_CENTS = 100_000;

export function BalancePanel({ query }: Readonly<{ query: LoadableQuery<Wallet> }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const wallet = query.data;
  const coinsText = wallet ? formatCoins(t, wallet.coinBalance) : t('bonus.title');
  return (
    <Theme name="dark">
      <YStack gap="$lg" padding={20} overflow="hidden">
        <BrandGradient />
        <YStack position="absolute" top={-30} right={-46}>
          <BrandMark size={230} opacity={0.09} />
        </YStack>
        <YStack>
          <Text variant="captionStrong">{t('wallet.balance')}</Text>
          {wallet ? (
            <Text
              variant={wallet.balanceCents < LONG_BALANCE_CENTS ? 'balance' : 'hero'}
              color="onPrimary"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatCents(wallet.balanceCents)}
            </Text>
          ) : (
            <MissingBalance query={query} />
          )}
        </YStack>
        <XStack justifyContent="space-between" flexWrap="wrap" gap="$sm">
          <Button
            label={t('wallet.topUp')}
            icon="add"
            variant="contrast"
            size="medium"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('TopUp')}
          />
          <Touchable
            role="button"
            label={wallet ? t('bonus.open', { coins: coinsText }) : coinsText}
            onPress={() => navigation.navigate('Bonus')}
            flexDirection="row"
            alignItems="center"
            gap={6}
            minHeight={44}
            paddingLeft="$md"
            paddingRight={6}
            borderRadius="$full"
            backgroundColor="$scrim"
          >
            <CoinIcon />
            <Text variant="bodyStrong" color="coin">
              {coinsText}
            </Text>
            <Icon name="chevron-right" size={18} color="coin" />
          </Touchable>
        </XStack>
      </YStack>
    </Theme>
  );
}
