import { useTranslation } from 'react-i18next';

import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { rewardIcons } from '@/components/bonus/rewardIcons';
import { IconCircle } from '@/components/ui/Icon';
import { useAdminRewards } from '@/hooks/useAdminContent';
import type { ScreenProps } from '@/navigation/types';

export function AdminRewardsScreen({ navigation }: Readonly<ScreenProps<'AdminRewards'>>) {
  const { t } = useTranslation();
  const rewards = useAdminRewards();
  return (
    <EntityList
      entityName="reward"
      icon="redeem"
      query={rewards}
      items={rewards.data}
      onAdd={() => navigation.navigate('RewardEditor')}
      renderItem={(reward) => (
        <EntityRow
          leading={
            <IconCircle
              name={rewardIcons[reward.icon]}
              color={reward.isActive ? 'coin' : 'muted'}
            />
          }
          title={reward.title}
          details={[t('common.coins', { count: reward.coinCost })]}
          badge={!reward.isActive && { label: t('adminContent.inactive') }}
          onPress={() => navigation.navigate('RewardEditor', { reward })}
        />
      )}
    />
  );
}
