import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

/** Asks before the guest leaves a request whose note has not been sent. */
export function DiscardNoteGuard({ hasUnsentNote }: Readonly<{ hasUnsentNote: boolean }>) {
  const { t } = useTranslation();
  const guard = useDiscardGuard(hasUnsentNote);
  if (!guard.isConfirming) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('vip.discard.title')}
      message={t('vip.discard.message')}
      confirmLabel={t('vip.discard.confirm')}
      cancelLabel={t('vip.discard.keep')}
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  );
}
