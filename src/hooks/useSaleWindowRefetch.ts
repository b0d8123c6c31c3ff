import { useEffect } from 'react';

import type { TicketType } from '@/api/schema';
import { isSaleStateOutdated } from '@/utils/sale';

import { useIsScreenActive } from './useIsScreenActive';
import { useServerTime } from './useServerTime';

const RETRY_INTERVAL_MS = 3000;

/** Refetches when a sale window opens or closes on screen, for which the server pushes no update. */
export function useSaleWindowRefetch(
  ticketTypes: readonly TicketType[] | undefined,
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): void {
  const nowMs = useServerTime();
  const isScreenActive = useIsScreenActive();
  const isOutdated = ticketTypes?.some((ticketType) => isSaleStateOutdated(ticketType, nowMs));

  useEffect(() => {
    if (!isOutdated || !isScreenActive) return;
    const refetchEvent = () => void refetch({ cancelRefetch: false });
    refetchEvent();
    // The estimate of the server's clock can be ahead, so the first response may be unchanged.
    const timer = setInterval(refetchEvent, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOutdated, isScreenActive, refetch]);
}
