import { useTranslation } from 'react-i18next';

import type { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  guard: ReturnType<typeof useDiscardGuard>;
  title: string;
  /** Names what would be lost. */
  message: string;
}

/** Asks before unsaved input is lost, and renders nothing until `guard` has blocked a navigation. */
export function DiscardDialog({ guard, title, message }: Readonly<DiscardDialogProps>) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  );
}
