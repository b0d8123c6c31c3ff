import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';
import { createMailUrl, createMapsUrl, createPhoneUrl } from '@/utils/contactUrls';

/** Opens the phone, mail and maps apps, and shows a toast when no app handles the URL. */
export function useContactActions() {
  const { t } = useTranslation();
  const { system } = useServices();

  function openUrl(url: string, failureText: string) {
    system.openUrl(url).catch(() => showToast(failureText, 'error'));
  }

  return {
    callPhone: (phone: string) => openUrl(createPhoneUrl(phone), t('club.info.noPhoneApp')),
    composeMail: (email: string) => openUrl(createMailUrl(email), t('club.info.noMailApp')),
    openMaps: (address: string) => openUrl(createMapsUrl(address), t('club.info.noMapsApp')),
  };
}
