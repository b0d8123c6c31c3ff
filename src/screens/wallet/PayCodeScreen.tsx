import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Text } from '@/components/ui/Text';
import { BlockedWalletCard } from '@/components/wallet/BlockedWalletCard';
import { CodeCard } from '@/components/wallet/CodeCard';
import { PayCodePanel } from '@/components/wallet/PayCodePanel';
import { useBrightScreen } from '@/hooks/useBrightScreen';
import { useFullScreenCodeSize } from '@/hooks/useFullScreenCodeSize';
import { useWallet } from '@/hooks/useWallet';
import { formatCents } from '@/utils/money';

export function PayCodeScreen() {
  const { t } = useTranslation();
  const { data: wallet, dataUpdatedAt } = useWallet();
  const codeSize = useFullScreenCodeSize();
  useBrightScreen();
  return (
    <StackScreen title={t('wallet.payCode.title')} savedAtMs={dataUpdatedAt}>
      <ScreenScroll>
        <CodeCard
          icon="account-balance-wallet"
          overline={t(wallet ? 'wallet.balance' : 'common.wordmark')}
          title={wallet ? formatCents(wallet.balanceCents) : t('common.tabs.Wallet')}
        >
          <PayCodePanel size={codeSize} />
        </CodeCard>
        <BlockedWalletCard wallet={wallet} />
        <Text color="muted" textAlign="center">
          {t('wallet.payCode.singleUse')}
        </Text>
      </ScreenScroll>
    </StackScreen>
  );
}
