import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function TicketsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Tickets')}>{null}</TabScreen>;
}
