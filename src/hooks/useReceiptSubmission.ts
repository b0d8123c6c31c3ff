import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/AccountContext';
import type { GetPath } from '@/api/operations';
import { invalidatePaths } from '@/api/queryCache';
import { readData } from '@/api/readData';
import type { ReceiptResult } from '@/api/schema';
import { describeOrderOutcome } from '@/i18n/describeOrderOutcome';
import type { Purchase } from '@/services/paymentService';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

/** The reads that an order of any kind can change. */
export const ORDER_DEPENDENT_PATHS: readonly GetPath[] = [
  '/events',
  '/events/{id}',
  '/events/{id}/vip-areas',
  '/me/notifications',
  '/me/waitlist',
  '/orders/{id}',
  '/tickets',
  '/vip-bookings',
  '/vip-bookings/{id}',
  '/wallet',
  '/wallet/pay-code',
  '/wallet/transactions',
];

/**
 * Returns a function that submits a purchase's receipt and tells the guest the outcome. After a
 * refusal or a timeout it rejects, and the purchase stays unfinished.
 */
export function useReceiptSubmission() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { paymentService, crashReporter } = useServices();

  return useCallback(
    async ({ orderId, transactionId, receipt }: Purchase): Promise<ReceiptResult> => {
      const result = await readData(
        api.POST('/orders/{id}/receipt', {
          params: { path: { id: orderId } },
          body: { provider: paymentService.provider, receipt },
        }),
      );
      // If this fails, the receipt is submitted again later and gets the same outcome.
      await paymentService.finishPurchase(transactionId).catch(crashReporter.reportError);
      void invalidatePaths(queryClient, ORDER_DEPENDENT_PATHS);
      showToast(describeOrderOutcome(t, result), result.outcome === 'paid' ? 'success' : 'error');
      return result;
    },
    [api, crashReporter, paymentService, queryClient, t],
  );
}
