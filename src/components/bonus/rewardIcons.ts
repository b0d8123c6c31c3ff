import type { RewardIcon } from '@/api/schema';
import type { IconName } from '@/components/ui/Icon';

export const rewardIcons: Record<RewardIcon, IconName> = {
  cloakroom: 'checkroom',
  drink: 'local-bar',
  fastLane: 'bolt',
  ticket: 'confirmation-number',
  merchandise: 'shopping-bag',
  gift: 'redeem',
};
