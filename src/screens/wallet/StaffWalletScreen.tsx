import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';
import { WalletContent } from '@/components/wallet/WalletContent';
import { useWallet } from '@/hooks/useWallet';

/** Staff have no Wallet tab, and open their own wallet from More. */
export function StaffWalletScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  return (
    <StackScreen title={t('common.tabs.Wallet')} savedAtMs={walletQuery.dataUpdatedAt}>
      <WalletContent walletQuery={walletQuery} />
    </StackScreen>
  );
}
