import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ConfirmedActionProps {
  icon: IconName;
  label: string;
  /** Replaces the label as the dialog's question. */
  title?: string;
  message: string;
  confirmLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: (closeDialog: () => void) => void;
  onClose?: () => void;
}

/** A row of a ListGroup whose write is confirmed in a dialog. It is disabled while offline. */
export function ConfirmedAction({
  icon,
  label,
  title,
  confirmLabel = label,
  onConfirm,
  onClose,
  ...dialogProps
}: Readonly<ConfirmedActionProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name={icon} color={dialogProps.isDestructive ? 'error' : 'accent'} />}
        title={label}
        hasChevron={false}
        isDisabled={!isOnline}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          title={title ?? t('adminContent.confirmTitle', { action: label })}
          confirmLabel={confirmLabel}
          onConfirm={() => onConfirm(() => setIsOpen(false))}
          onClose={() => {
            setIsOpen(false);
            onClose?.();
          }}
        />
      )}
    </>
  );
}
