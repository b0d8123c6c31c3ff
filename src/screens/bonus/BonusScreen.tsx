import { useTranslation } from 'react-i18next';

import { CoinBalance } from '@/components/bonus/CoinBalance';
import { RewardList } from '@/components/bonus/RewardList';
import { VoucherSection } from '@/components/bonus/VoucherSection';
import { GameCard } from '@/components/game/GameCard';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { BlockedWalletCard } from '@/components/wallet/BlockedWalletCard';
import { useCodeGame } from '@/hooks/useCodeGame';
import { useRewards } from '@/hooks/useRewards';
import { useVouchers } from '@/hooks/useVouchers';
import { useWallet } from '@/hooks/useWallet';

export function BonusScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const gameQuery = useCodeGame();
  const rewardsQuery = useRewards();
  const vouchersQuery = useVouchers();
  const unusedVouchers = vouchersQuery.data?.filter(({ usedAt }) => !usedAt) ?? [];
  const refetchAll = () =>
    Promise.all(
      [walletQuery, gameQuery, rewardsQuery, vouchersQuery].map(({ refetch }) => refetch()),
    );
  return (
    <StackScreen title={t('bonus.title')} savedAtMs={walletQuery.dataUpdatedAt}>
      <ScreenScroll onRefresh={refetchAll}>
        <CoinBalance query={walletQuery} />
        <BlockedWalletCard wallet={walletQuery.data} />
        <GameCard game={gameQuery.data} />
        <VoucherSection vouchers={unusedVouchers} />
        <Section title={t('bonus.rewards.title')}>
          <QueryState query={rewardsQuery} skeleton={<SkeletonList count={4} height={64} />}>
            {(rewards) => <RewardList rewards={rewards} wallet={walletQuery.data} />}
          </QueryState>
        </Section>
        {unusedVouchers.length === 0 && <VoucherSection vouchers={vouchersQuery.data ?? []} />}
      </ScreenScroll>
    </StackScreen>
  );
}
