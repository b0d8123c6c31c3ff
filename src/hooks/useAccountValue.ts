import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountStorage } from '@/api/AccountContext';

/** A JSON value in the account's storage, which all screens share. Its data is null when none is stored. */
export function useAccountValue<Value>(key: string) {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const queryKey = ['accountValue', key];
  const query = useQuery({
    queryKey,
    queryFn: async (): Promise<Value | null> => JSON.parse((await storage.getItem(key)) ?? 'null'),
    networkMode: 'always',
    staleTime: 'static',
  });

  /** Resolves once `value` is stored. Null removes the stored value. */
  async function saveValue(value: Value | null): Promise<void> {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
    queryClient.setQueryData(queryKey, value);
  }

  return { query, saveValue };
}
