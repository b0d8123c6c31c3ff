import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '@/api/AccountContext';
import { isRefusal } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { readData } from '@/api/readData';
import type { GetPath } from '@/api/operations';
import { invalidatePaths } from '@/api/queryCache';
import { useServices } from '@/services/ServicesContext';

interface MutationOptions<Data, Variables, Extra extends unknown[] = []> {
  send: (api: ApiClient, variables: Variables, ...extra: Extra) => Promise<{ data?: Data }>;
  /** The reads to refetch afterwards. A refusal refetches them too, since it often means that they are outdated. */
  invalidates?: readonly GetPath[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

export function useApiMutation<Data, Variables = void>({
  send,
  invalidates = [],
  onSuccess,
}: MutationOptions<Data, Variables>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => readData(send(api, variables)),
    onSuccess,
    onSettled: () => void invalidatePaths(queryClient, invalidates),
  });
}

export interface IdempotencyHeader {
  'Idempotency-Key': string;
}

/**
 * A mutation whose `send` also gets the Idempotency-Key header. While a request's outcome is unknown,
 * sending the same variables again reuses its key, so a retry never takes effect twice.
 */
export function useIdempotentMutation<Data, Variables = void>({
  send,
  ...options
}: MutationOptions<Data, Variables, [header: IdempotencyHeader]>) {
  const { createUuid } = useServices();
  const unresolvedKeys = useRef(new Map<string, string>());

  return useApiMutation<Data, Variables>({
    ...options,
    async send(api, variables) {
      const action = JSON.stringify([variables]);
      const key = unresolvedKeys.current.get(action) ?? createUuid();
      unresolvedKeys.current.set(action, key);
      try {
        const response = await send(api, variables, { 'Idempotency-Key': key });
        unresolvedKeys.current.delete(action);
        return response;
      } catch (error) {
        if (isRefusal(error)) unresolvedKeys.current.delete(action);
        throw error;
      }
    },
  });
}
