import type { Reward } from '@/api/schema';

import { useIdempotentMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useRewards = () => useApiQuery('/rewards', {}, { isPersisted: true });

export const useRedeemReward = () =>
  useIdempotentMutation({
    send: (api, { id, coinCost }: Pick<Reward, 'id' | 'coinCost'>, header) =>
      api.POST('/rewards/{id}/redeem', {
        params: { path: { id }, header },
        body: { expectedCoinCost: coinCost },
      }),
    invalidates: ['/wallet', '/wallet/transactions', '/rewards', '/vouchers'],
  });
