import { useTranslation } from 'react-i18next';

import type { Wallet } from '@/api/schema';
import { CoinIcon } from '@/components/ui/Brand';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MissingBalance } from '@/components/wallet/MissingBalance';
import { formatCount } from '@/utils/money';

/** From five digits, the number does not fit a narrow phone at its full size. */
const LONG_COIN_BALANCE = 10_000;

export function CoinBalance({ query }: Readonly<{ query: LoadableQuery<Wallet> }>) {
  const { t } = useTranslation();
  const count = query.data?.coinBalance;
  return (
    <XStack alignItems="center" gap="$lg" paddingBottom="$sm">
      <CoinIcon size={64} />
      <YStack flex={1}>
        {count === undefined ? (
          <MissingBalance query={query} />
        ) : (
          <XStack accessible alignItems="baseline" columnGap="$sm" flexWrap="wrap">
            <Text variant={count < LONG_COIN_BALANCE ? 'balance' : 'hero'} color="coin">
              {formatCount(count)}
            </Text>
            <Text variant="heading" color="coin">
              {t('bonus.coinUnit', { count })}
            </Text>
          </XStack>
        )}
        <Text variant="caption" color="muted">
          {t('bonus.earningRule')}
        </Text>
      </YStack>
    </XStack>
  );
}
