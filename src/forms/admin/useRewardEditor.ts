import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import { rewardResource } from '@/api/adminResources';
import type { Reward, RewardIcon } from '@/api/schema';
import { createIntegerRule, createRequiredTextRule } from '@/forms/rules';

import { COIN_RANGE } from './rules';
import { useEditor } from './useEditor';

export function useRewardEditor(entity: Reward | undefined) {
  const { t } = useTranslation();
  return useEditor({
    resource: rewardResource,
    entity,
    schema: object({
      title: createRequiredTextRule(t),
      coinCost: createIntegerRule(t, COIN_RANGE),
      icon: string<RewardIcon>().defined(),
      isActive: boolean().defined(),
    }),
    createValues: (reward) => ({
      title: reward?.title ?? '',
      coinCost: String(reward?.coinCost ?? ''),
      icon: reward?.icon ?? 'gift',
      isActive: reward?.isActive ?? true,
    }),
    createInput: (output) => output,
  });
}
