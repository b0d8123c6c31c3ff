import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/AccountContext';
import { isRefusal } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { invalidatePaths } from '@/api/queryCache';
import { readData } from '@/api/readData';
import type { PendingCashierRequest, VenueTender } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import type { CashierMode } from '@/utils/cashier';

import { useAccountValue } from './useAccountValue';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './useApiQuery';
import { useRememberedId } from './useRememberedId';
import { useVenues } from './useVenues';

const RESOLVE_RETRY_INTERVAL_MS = 5000;

const CASHIER_PATHS = ['/staff/transactions', '/admin/reports/night'] as const;

type CashierRequest = { amountCents: number } & (
  | { operation: CashierMode; qrPayload: string; venueId: string; tender: VenueTender }
  | { operation: 'reverseWalletTransaction'; transactionId: string; reason: string }
);

/** What is needed to resolve a request and to describe it. The guest's pay code is not stored. */
export interface StoredCashierRequest extends PendingCashierRequest {
  amountCents: number;
  tender?: VenueTender;
}

export const useStoredCashierRequest = () =>
  useAccountValue<StoredCashierRequest>('pending-cashier-request');

function postCashierRequest(api: ApiClient, request: CashierRequest, idempotencyKey: string) {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  if (request.operation === 'reverseWalletTransaction') {
    return api.POST('/staff/charges/{id}/reverse', {
      params: { ...params, path: { id: request.transactionId } },
      body: { reason: request.reason },
    });
  }
  const { qrPayload, venueId, amountCents, tender } = request;
  switch (request.operation) {
    case 'chargeWallet':
      return api.POST('/staff/charge', { params, body: { qrPayload, venueId, amountCents } });
    case 'topUpWalletAtVenue':
      return api.POST('/staff/topup', {
        params,
        body: { qrPayload, venueId, amountCents, tender },
      });
    case 'payOutWallet':
      return api.POST('/staff/payout', { params, body: { qrPayload, venueId, tender } });
  }
}

/**
 * Sends the requests that move money. Each is stored before it is sent, and stays stored until it is
 * refused or the cashier has seen its outcome. A screen resolves `unresolvedRequest` before it offers
 * another operation.
 */
export function useCashierRequest() {
  const { createUuid, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const { query: storedQuery, saveValue } = useStoredCashierRequest();
  const mutation = useApiMutation({
    async send(api, request: CashierRequest) {
      const { operation, amountCents } = request;
      const tender = 'tender' in request ? request.tender : undefined;
      const idempotencyKey = createUuid();
      await saveValue({ operation, idempotencyKey, amountCents, tender });
      try {
        return await postCashierRequest(api, request, idempotencyKey);
      } catch (error) {
        if (isRefusal(error)) await saveValue(null);
        throw error;
      }
    },
    invalidates: CASHIER_PATHS,
  });

  async function acknowledgeOutcome(): Promise<void> {
    // A request that stays stored is resolved again, with the same outcome.
    await saveValue(null).catch(crashReporter.reportError);
    mutation.reset();
  }

  // A covered screen must not resolve, and thereby void, the request that the screen above is sending.
  const isOutcomeUnknown = isFocused && (mutation.isIdle || mutation.isError);
  const unresolvedRequest = (isOutcomeUnknown && storedQuery.data) || undefined;
  return { mutation, storedQuery, unresolvedRequest, acknowledgeOutcome };
}

/** Asks until the server answers. The server voids a request that has not arrived, so the answer is final. */
export function useCashierRequestOutcome({ operation, idempotencyKey }: PendingCashierRequest) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['/staff/requests/resolve', operation, idempotencyKey],
    async queryFn() {
      const body = { operation, idempotencyKey };
      const outcome = await readData(api.POST('/staff/requests/resolve', { body }));
      void invalidatePaths(queryClient, CASHIER_PATHS);
      return outcome;
    },
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => !state.data && RESOLVE_RETRY_INTERVAL_MS,
  });
}

export function useCashierVenue() {
  const query = useVenues();
  const { selectedId, rememberedId, isRestoring, selectId } = useRememberedId('cashier-venue');
  const venues = isRestoring ? undefined : query.data;
  const venue = venues?.find(({ id }) => id === (selectedId ?? rememberedId)) ?? venues?.[0];
  return { query, venues, venue, selectVenue: selectId };
}

export const useCashierTransactions = () =>
  usePagedQuery('/staff/transactions', {}, { staleTime: 0 });
