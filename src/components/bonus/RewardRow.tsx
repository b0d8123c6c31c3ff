import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Reward, Wallet } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/utils/money';
import { formatCoins } from '@/utils/walletTransaction';

import { rewardIcons } from './rewardIcons';

/** The action wraps to a line of its own before the title gets narrower than this. */
const MINIMUM_TITLE_WIDTH = 80;

interface RewardRowProps {
  reward: Reward;
  wallet: Wallet | undefined;
  onRedeem: (reward: Reward) => void;
}

/** Unlike a ListRow it never truncates the title, since a reward has no detail screen. */
export function RewardRow({ reward, wallet, onRedeem }: Readonly<RewardRowProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  const { title, icon, coinCost } = reward;
  const action =
    wallet && wallet.coinBalance < coinCost ? (
      <YStack minWidth={86} gap="$xs">
        <Text variant="caption" color="muted" textAlign="right">
          {t('bonus.rewards.missingCoins', {
            formattedCount: formatCount(coinCost - wallet.coinBalance),
          })}
        </Text>
        <ProgressBar
          label={t('bonus.rewards.progress', { title })}
          fraction={wallet.coinBalance / coinCost}
          color="coin"
        />
      </YStack>
    ) : (
      <Button
        label={t('bonus.rewards.redeem')}
        accessibleLabel={t('bonus.rewards.redeemReward', { title })}
        variant="secondary"
        size="small"
        isDisabled={!isOnline || !wallet || wallet.shortfallCents > 0}
        onPress={() => onRedeem(reward)}
      />
    );
  return (
    <XStack
      alignItems="center"
      justifyContent="flex-end"
      flexWrap="wrap"
      gap="$md"
      paddingVertical="$lg"
    >
      <IconCircle name={rewardIcons[icon]} size={44} color="coin" fill="coinTonal" />
      <YStack accessible flex={1} minWidth={MINIMUM_TITLE_WIDTH * fontScale}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="coin">
          {formatCoins(t, coinCost)}
        </Text>
      </YStack>
      {action}
    </XStack>
  );
}
