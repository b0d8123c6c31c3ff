import type { SystemActions } from '@/services/types';
import { showToast } from '@/stores/toast';

/** Says what a phone would do, and downloads what a phone would share. */
export const browserSystemActions: SystemActions = {
  openSettings: async () => showToast('A phone opens its settings here'),
  openUrl: async (url) => showToast(`A phone opens ${url}`),
  shareText: async (text) => showToast(`A phone shares: ${text}`),
  addToCalendar: async ({ title }) => showToast(`A phone adds ${title} to the calendar`),
  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
