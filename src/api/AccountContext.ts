import { createContext, use } from 'react';

import type { AccountStorage } from './accountStorage';
import type { ApiClient } from './client';

/** What is created anew for each account, and for the signed-out state. */
interface AccountResources {
  api: ApiClient;
  storage: AccountStorage;
}

export const AccountContext = createContext<AccountResources | null>(null);

function useAccountResources(): AccountResources {
  const resources = use(AccountContext);
  if (!resources) throw new Error('AccountContext has no provider');
  return resources;
}

export const useApi = (): ApiClient => useAccountResources().api;

export const useAccountStorage = (): AccountStorage => useAccountResources().storage;
