import { useEffect } from 'react';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { useServices } from '@/services/ServicesContext';

import { useIsPayingByCard } from './useCardPayment';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useReceiptSubmission } from './useReceiptSubmission';

const RETRY_DELAY_MS = 15_000;

const isTemporaryError = (error: unknown): boolean =>
  !isRefusal(error) || hasErrorCode(error, 'PURCHASE_PENDING', 'RATE_LIMITED');

/**
 * Submits the purchases that the server has not recorded: at start-up, on reconnect, on foreground,
 * after a card payment and when the store reports one. A screen's own payment pauses it.
 */
export function useUnfinishedPurchases(): void {
  const { paymentService, crashReporter } = useServices();
  const submitReceipt = useReceiptSubmission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isPayingByCard = useIsPayingByCard();

  useEffect(() => {
    if (!isOnline || !isForeground || isPayingByCard) return;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function handleError(error: unknown) {
      if (isTemporaryError(error)) {
        clearTimeout(retryTimer);
        if (isActive) retryTimer = setTimeout(submitPurchases, RETRY_DELAY_MS);
      } else if (!hasErrorCode(error, 'NOT_FOUND')) {
        // NOT_FOUND is expected for a purchase of another account on this phone.
        crashReporter.reportError(error);
      }
    }

    function submitPurchases() {
      paymentService
        .listUnfinishedPurchases()
        .then(async (purchases) => {
          for (const purchase of purchases) await submitReceipt(purchase).catch(handleError);
        })
        .catch(crashReporter.reportError);
    }

    submitPurchases();
    const unsubscribe = paymentService.subscribeToPurchases(submitPurchases);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [crashReporter, isForeground, isOnline, isPayingByCard, paymentService, submitReceipt]);
}
