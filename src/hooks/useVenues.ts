import { useApiQuery } from './useApiQuery';

export const useVenues = () => useApiQuery('/venues', {}, { isPersisted: true });
