import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function StaffScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Staff')}>{null}</TabScreen>;
}
