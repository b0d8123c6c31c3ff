import { useApiQuery } from './useApiQuery';

export const useFaq = () => useApiQuery('/faq', {}, { isPersisted: true });
