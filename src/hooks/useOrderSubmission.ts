import { useRef } from 'react';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Order } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { getServerTimeMs } from '@/stores/serverClock';
import { DAY_MS } from '@/utils/time';

import { useAccountValue } from './useAccountValue';
import { useApiMutation, type IdempotencyHeader } from './useApiMutation';
import { ORDER_DEPENDENT_PATHS } from './useReceiptSubmission';
import { useServerTime } from './useServerTime';

/** Must stay below the time for which the server keeps an idempotency key. */
const MAXIMUM_STORED_AGE_MS = DAY_MS;

export type SendOrder<Input> = (
  api: ApiClient,
  input: Input,
  header: IdempotencyHeader,
) => Promise<{ data?: Order }>;

interface OrderRequest<Input> {
  input: Input;
  totalCents: number;
  idempotencyKey: string;
  createdAtMs: number;
  isResend?: boolean;
}

/** RATE_LIMITED precedes the key's lookup, so it says nothing about an earlier attempt. */
const isFinalRefusal = (error: unknown): boolean =>
  isRefusal(error) && !hasErrorCode(error, 'RATE_LIMITED');

/**
 * Sends an order. Its request is stored under `scope` until the server has answered, so that it keeps
 * its idempotency key after the guest leaves the screen or the app restarts.
 */
export function useOrderSubmission<Input>(
  scope: string,
  send: SendOrder<Input>,
  onPlaced: (order: Order) => void,
) {
  const { createUuid, crashReporter } = useServices();
  const nowMs = useServerTime();
  const isSending = useRef(false);
  const { query, saveValue } = useAccountValue<OrderRequest<Input>>(`unresolved-order:${scope}`);
  const storeRequest = (request: OrderRequest<Input> | null) =>
    saveValue(request).catch(crashReporter.reportError);

  const mutation = useApiMutation({
    async send(api, request: OrderRequest<Input>) {
      await storeRequest(request);
      try {
        const header = { 'Idempotency-Key': request.idempotencyKey };
        const response = await send(api, request.input, header);
        await storeRequest(null);
        return response;
      } catch (error) {
        if (isFinalRefusal(error)) await storeRequest(null);
        throw error;
      }
    },
    invalidates: ORDER_DEPENDENT_PATHS,
    onSuccess: onPlaced,
  });

  function sendRequest(request: OrderRequest<Input>) {
    // A second tap can arrive before the render that disables the button.
    if (isSending.current) return;
    isSending.current = true;
    mutation.mutate(request, { onSettled: () => (isSending.current = false) });
  }

  function findUnresolvedRequest(): OrderRequest<Input> | undefined {
    if (mutation.isError && !isFinalRefusal(mutation.error)) return mutation.variables;
    if (mutation.isPending && mutation.variables.isResend) return mutation.variables;
    if (!mutation.isIdle || !query.data) return undefined;
    return nowMs - query.data.createdAtMs < MAXIMUM_STORED_AGE_MS ? query.data : undefined;
  }

  async function discardRequest() {
    await storeRequest(null);
    mutation.reset();
  }

  const unresolvedRequest = findUnresolvedRequest();
  return {
    placedOrder: mutation.data,
    isPending: mutation.isPending,
    refusal: isFinalRefusal(mutation.error) ? mutation.error : null,
    placeOrder: (input: Input, totalCents: number) =>
      sendRequest({
        input,
        totalCents,
        idempotencyKey: createUuid(),
        createdAtMs: getServerTimeMs(),
      }),
    unresolvedOrder: unresolvedRequest && {
      totalCents: unresolvedRequest.totalCents,
      isResending: mutation.isPending,
      resend: () => sendRequest({ ...unresolvedRequest, isResend: true }),
      discard: () => void discardRequest(),
    },
  };
}

/** An order that the server may or may not have taken. */
export type UnresolvedOrder = NonNullable<ReturnType<typeof useOrderSubmission>['unresolvedOrder']>;
