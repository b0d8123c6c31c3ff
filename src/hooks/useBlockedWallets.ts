import type { ShortfallResolutionInput } from '@/api/schema';

import { useIdempotentMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';

export type ShortfallResolution = ShortfallResolutionInput['resolution'];

export const useBlockedWallets = () =>
  usePagedQuery('/admin/wallets/blocked', {}, { staleTime: 0 });

export const useResolveShortfall = (userId: string) =>
  useIdempotentMutation({
    send: (api, resolution: ShortfallResolution, header) =>
      api.POST('/admin/wallets/{id}/shortfall', {
        params: { path: { id: userId }, header },
        body: { resolution },
      }),
    invalidates: ['/admin/wallets/blocked', '/admin/overview', '/admin/users/{id}'],
  });
