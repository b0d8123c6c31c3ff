import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/AccountContext';
import { hasErrorCode } from '@/api/ApiError';
import { invalidatePaths } from '@/api/queryCache';
import type { QrPayloads, Voucher } from '@/api/schema';

import { createQueryOptions, usePagedQuery } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';

const POLL_INTERVAL_MS = 5000;

export const useVouchers = () => usePagedQuery('/vouchers', {}, { isPersisted: true });

/** Polls the payloads of an unused voucher. The refusal `VOUCHER_USED` reports that staff have scanned it. */
export function useVoucherPayloads({ id, usedAt }: Voucher) {
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();
  const query = useQuery<QrPayloads>({
    ...createQueryOptions(useApi(), '/vouchers/{id}/qr-payloads', { path: { id } }),
    enabled: ({ state }) => isActive && !usedAt && !hasErrorCode(state.error, 'VOUCHER_USED'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isScanned = hasErrorCode(query.error, 'VOUCHER_USED');
  useEffect(() => {
    if (isScanned) void invalidatePaths(queryClient, ['/vouchers']);
  }, [isScanned, queryClient]);
  return { query, isUsed: isScanned || usedAt !== undefined };
}
