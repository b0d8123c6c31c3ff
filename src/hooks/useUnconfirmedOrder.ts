import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useAccountValue } from './useAccountValue';
import { useApiQuery } from './useApiQuery';
import { useIsScreenActive } from './useIsScreenActive';

/** How soon the screen notices that a pending order has expired. */
export const ORDER_POLL_INTERVAL_MS = 15_000;

/** Stores the order that the store was last paid for in `scope`, for as long as the server has it as pending. */
export function useUnconfirmedOrder(scope: string) {
  const { crashReporter } = useServices();
  const isScreenActive = useIsScreenActive();
  const { query, saveValue } = useAccountValue<string>(`unconfirmed-order:${scope}`);
  const storeOrderId = (orderId: string | null) =>
    saveValue(orderId).catch(crashReporter.reportError);
  const { data: order } = useApiQuery(
    '/orders/{id}',
    { path: { id: query.data ?? '' } },
    { enabled: Boolean(query.data) && isScreenActive, refetchInterval: ORDER_POLL_INTERVAL_MS },
  );

  const isResolved = order !== undefined && order.status !== 'pending';
  const removeOrderId = useEffectEvent(() => void storeOrderId(null));
  useEffect(() => {
    if (isResolved) removeOrderId();
  }, [isResolved]);

  return { hasUnconfirmedOrder: order?.status === 'pending', storeOrderId };
}
