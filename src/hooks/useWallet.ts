import { useApiQuery } from './useApiQuery';

export const useWallet = () => useApiQuery('/wallet', {}, { isPersisted: true });
