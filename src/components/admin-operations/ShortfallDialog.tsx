import { useTranslation } from 'react-i18next';

import type { BlockedWallet, Wallet } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useResolveShortfall, type ShortfallResolution } from '@/hooks/useBlockedWallets';
import { showToast } from '@/stores/toast';
import { formatCents } from '@/utils/money';

interface ShortfallDialogProps {
  wallet: BlockedWallet;
  resolution: ShortfallResolution;
  onClose: () => void;
}

export function ShortfallDialog({ wallet, resolution, onClose }: Readonly<ShortfallDialogProps>) {
  const { t } = useTranslation();
  const resolve = useResolveShortfall(wallet.userId);
  const { balanceCents, shortfallCents } = wallet;
  const isPartial = resolution === 'settle' && balanceCents < shortfallCents;
  const values = {
    name: wallet.displayName || wallet.email || t('adminOperations.deletedAccount'),
    amount: formatCents(isPartial ? balanceCents : shortfallCents),
    remainder: formatCents(shortfallCents - balanceCents),
  };

  function handleSuccess(updatedWallet: Wallet) {
    const amount = formatCents(updatedWallet.shortfallCents);
    showToast(
      updatedWallet.shortfallCents > 0
        ? t('adminOperations.wallets.stillBlocked', { amount })
        : t('adminOperations.wallets.released'),
    );
    onClose();
  }

  return (
    <ConfirmDialog
      title={t(`adminOperations.wallets.${resolution}Title`, values)}
      message={t(`adminOperations.wallets.${isPartial ? 'settlePart' : resolution}Message`, values)}
      confirmLabel={t(`adminOperations.wallets.${resolution}Confirm`, values)}
      isDestructive={resolution === 'waive'}
      isLoading={resolve.isPending}
      error={resolve.error}
      onConfirm={() => resolve.mutate(resolution, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
