import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useWallet = () => useApiQuery('/wallet', {}, { isPersisted: true });

export const useWalletTransactions = () =>
  usePagedQuery('/wallet/transactions', {}, { isPersisted: true });
