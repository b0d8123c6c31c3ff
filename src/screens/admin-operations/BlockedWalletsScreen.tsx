import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockedWallet } from '@/api/schema';
import { BlockedWalletCard } from '@/components/admin-operations/BlockedWalletCard';
import { ShortfallDialog } from '@/components/admin-operations/ShortfallDialog';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Notice, OfflineNotice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useBlockedWallets, type ShortfallResolution } from '@/hooks/useBlockedWallets';

export function BlockedWalletsScreen() {
  const { t } = useTranslation();
  const query = useBlockedWallets();
  const [dialog, setDialog] = useState<{
    wallet: BlockedWallet;
    resolution: ShortfallResolution;
  }>();
  return (
    <StackScreen title={t('adminOperations.wallets.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        query={query}
        items={query.data?.map((wallet) => ({ id: wallet.userId, wallet }))}
        header={
          Boolean(query.data?.length) && (
            <>
              <Notice text={t('adminOperations.wallets.explanation')} />
              <OfflineNotice text={t('adminOperations.wallets.needsConnection')} />
            </>
          )
        }
        renderItem={({ wallet }) => (
          <BlockedWalletCard
            wallet={wallet}
            onResolve={(resolution) => setDialog({ wallet, resolution })}
          />
        )}
        skeleton={<SkeletonList count={3} height={180} />}
        empty={{
          icon: 'lock-open',
          tone: 'success',
          title: t('adminOperations.wallets.emptyTitle'),
          message: t('adminOperations.wallets.emptyMessage'),
        }}
      />
      {dialog && <ShortfallDialog {...dialog} onClose={() => setDialog(undefined)} />}
    </StackScreen>
  );
}
