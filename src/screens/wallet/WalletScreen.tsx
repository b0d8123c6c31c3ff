import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';
import { WalletContent } from '@/components/wallet/WalletContent';
import { useWallet } from '@/hooks/useWallet';

export function WalletScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  return (
    <TabScreen title={t('common.tabs.Wallet')} savedAtMs={walletQuery.dataUpdatedAt}>
      <WalletContent walletQuery={walletQuery} />
    </TabScreen>
  );
}
