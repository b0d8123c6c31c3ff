import { useServices } from '@/services/ServicesContext';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Reads the current night when `date` is undefined. */
export const useNightReport = (date: string | undefined) =>
  useApiQuery('/admin/reports/night', { query: { date } }, { staleTime: 0 });

export function useExportNightReport() {
  const { system } = useServices();
  return useApiMutation({
    send: (api, date: string) =>
      api.GET('/admin/reports/night/csv', { params: { query: { date } } }),
    onSuccess: ({ fileName, content }) => system.shareCsvFile(fileName, content),
  });
}
