import { useApiQuery } from './useApiQuery';

export const useDjs = () => useApiQuery('/djs', {}, { isPersisted: true });

export const useDjProfile = (djId: string) =>
  useApiQuery('/djs/{id}', { path: { id: djId } }, { isPersisted: true });
