import { useTranslation } from 'react-i18next';

import type { BlockedWallet } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { XStack } from '@/components/ui/Stack';
import type { ShortfallResolution } from '@/hooks/useBlockedWallets';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FigurePair } from './FigurePair';
import { PersonRow } from './PersonRow';

interface BlockedWalletCardProps {
  wallet: BlockedWallet;
  onResolve: (resolution: ShortfallResolution) => void;
}

export function BlockedWalletCard({ wallet, onResolve }: Readonly<BlockedWalletCardProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = wallet.displayName || wallet.email || t('adminOperations.deletedAccount');
  const isEmpty = wallet.balanceCents === 0;
  return (
    <Card gap="$md">
      <PersonRow name={name} email={wallet.email} />
      <FigurePair
        figures={[
          {
            label: t('adminOperations.wallets.shortfall'),
            amountCents: wallet.shortfallCents,
            color: 'warning',
          },
          { label: t('adminOperations.wallets.balance'), amountCents: wallet.balanceCents },
        ]}
      />
      {isEmpty && <Notice text={t('adminOperations.wallets.needsTopup')} />}
      <XStack gap="$sm">
        <Button
          label={t('adminOperations.wallets.waive')}
          accessibleLabel={t('adminOperations.wallets.waiveLabel', { name })}
          variant="destructive"
          size="medium"
          flex={1}
          isDisabled={!isOnline}
          onPress={() => onResolve('waive')}
        />
        <Button
          label={t('adminOperations.wallets.settle')}
          accessibleLabel={t('adminOperations.wallets.settleLabel', { name })}
          variant="secondary"
          size="medium"
          flex={1}
          isDisabled={!isOnline || isEmpty}
          onPress={() => onResolve('settle')}
        />
      </XStack>
    </Card>
  );
}
