import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reward, Wallet } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { useRedeemReward } from '@/hooks/useRewards';
import { useServices } from '@/services/ServicesContext';
import { formatCoins } from '@/utils/walletTransaction';

import { RewardRow } from './RewardRow';

interface RewardListProps {
  rewards: readonly Reward[];
  wallet: Wallet | undefined;
}

/** The rewards, and the confirmed redemption that opens the new voucher. */
export function RewardList({ rewards, wallet }: Readonly<RewardListProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const redemption = useRedeemReward();
  const [selection, setSelection] = useState<Reward>();
  // After REWARD_COST_CHANGED, the dialog shows the refetched cost.
  const selectedReward = rewards.find(({ id }) => id === selection?.id) ?? selection;

  function closeDialog() {
    setSelection(undefined);
    redemption.reset();
  }

  function redeemReward({ id, coinCost }: Reward) {
    redemption.mutate(
      { id, coinCost },
      {
        onSuccess(voucher) {
          playHaptic('success');
          closeDialog();
          navigation.navigate('Voucher', { voucher });
        },
      },
    );
  }

  return (
    <>
      {rewards.length === 0 ? (
        <EmptyState
          icon="redeem"
          title={t('bonus.rewards.emptyTitle')}
          message={t('bonus.rewards.emptyMessage')}
        />
      ) : (
        <>
          <OfflineNotice text={t('bonus.rewards.offline')} />
          <ListGroup>
            {rewards.map((reward) => (
              <RewardRow key={reward.id} reward={reward} wallet={wallet} onRedeem={setSelection} />
            ))}
          </ListGroup>
        </>
      )}
      {selectedReward && (
        <ConfirmDialog
          title={t('bonus.rewards.confirmTitle', { title: selectedReward.title })}
          message={t('bonus.rewards.confirmMessage')}
          confirmLabel={t('bonus.rewards.confirm', {
            coins: formatCoins(t, selectedReward.coinCost),
          })}
          isLoading={redemption.isPending}
          error={redemption.error}
          onConfirm={() => redeemReward(selectedReward)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
