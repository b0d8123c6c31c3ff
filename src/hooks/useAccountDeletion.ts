import { useTranslation } from 'react-i18next';

import { setSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useAccountDeletion = () => useApiQuery('/me/deletion', {}, { staleTime: 0 });

/** The server refuses unless `forfeitCents` equals the wallet's balance. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api, forfeitCents: number) => api.DELETE('/me', { params: { query: { forfeitCents } } }),
    invalidates: ['/me/deletion'],
    onSuccess() {
      setSession(null);
      showToast(t('more.deletion.done'));
    },
  });
}
