import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/api/AccountContext';
import { invalidatePaths } from '@/api/queryCache';
import type { PayCode, WalletTransaction } from '@/api/schema';
import { getPollIntervalMs, hasWalletChanged, mergePayCode } from '@/utils/payCode';
import { MINUTE_MS } from '@/utils/time';

import { createQueryOptions } from './useApiQuery';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';
import { useServerTime } from './useServerTime';

const EXPIRY_CHECK_INTERVAL_MS = 5000;
const RECEIPT_MAXIMUM_AGE_MS = 2 * MINUTE_MS;

export type PayCodeState = ReturnType<typeof usePayCode>;

/** Polls the pay code while the screen is active. `payCode` is undefined unless a cashier could scan it. */
export function usePayCode() {
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const query = usePayCodeQuery(isActive);
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const isScannable =
    isOnline && query.data && nowMs + EXPIRY_CHECK_INTERVAL_MS < Date.parse(query.data.expiresAt);
  return {
    payCode: isScannable ? query.data : undefined,
    error: query.error,
    refetch: query.refetch,
    ...useReceipt(query.data, isActive),
  };
}

function usePayCodeQuery(isActive: boolean) {
  const queryClient = useQueryClient();
  const options = createQueryOptions(useApi(), '/wallet/pay-code', {});
  return useQuery<PayCode>({
    ...options,
    async queryFn() {
      const next = await options.queryFn();
      const previous = queryClient.getQueryData<PayCode>(options.queryKey);
      // Keeps the balance and the history correct while the WebSocket is down.
      if (hasWalletChanged(previous, next)) {
        void invalidatePaths(queryClient, ['/wallet', '/wallet/transactions']);
      }
      return mergePayCode(previous, next);
    },
    enabled: isActive,
    staleTime: 0,
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
  });
}

/** Returns the cashier's operation that arrived while this screen was active. */
function useReceipt(payCode: PayCode | undefined, isActive: boolean) {
  const [previous, setPrevious] = useState(payCode);
  const [receipt, setReceipt] = useState<WalletTransaction>();
  if (payCode !== previous) {
    setPrevious(payCode);
    if (previous && payCode && previous.latestTransaction?.id !== payCode.latestTransaction?.id) {
      setReceipt(findRecentVenueTransaction(payCode));
    }
  }
  if (receipt && !isActive) setReceipt(undefined);
  return { receipt, dismissReceipt: () => setReceipt(undefined) };
}

function findRecentVenueTransaction({ latestTransaction, serverTime }: PayCode) {
  if (!latestTransaction?.venueName || latestTransaction.orderId) return undefined;
  const ageMs = Date.parse(serverTime) - Date.parse(latestTransaction.createdAt);
  return ageMs < RECEIPT_MAXIMUM_AGE_MS ? latestTransaction : undefined;
}
