import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function WalletScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Wallet')}>{null}</TabScreen>;
}
