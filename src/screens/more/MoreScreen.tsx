import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.More')}>{null}</TabScreen>;
}
