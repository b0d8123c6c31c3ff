import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ConflictSheetProps {
  /** The fields in which the other version differs from the one that was opened. */
  changedLabels: string[];
  onLoad: () => void;
  onOverwrite: () => void;
  onClose: () => void;
}

export function ConflictSheet({
  changedLabels,
  onLoad,
  onOverwrite,
  onClose,
}: Readonly<ConflictSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('adminContent.conflict.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('adminContent.conflict.load')} variant="secondary" onPress={onLoad} />
          <Button
            label={t('adminContent.conflict.overwrite')}
            variant="destructive"
            onPress={onOverwrite}
          />
          <Button label={t('common.keepEditing')} variant="plain" onPress={onClose} />
        </>
      }
    >
      <Text>{t('errors.EDIT_CONFLICT')}</Text>
      {changedLabels.length > 0 && (
        <Notice
          tone="warning"
          text={t('adminContent.conflict.changedFields', { fields: changedLabels.join(', ') })}
        />
      )}
      <Text color="muted">{t('adminContent.conflict.consequence')}</Text>
    </Sheet>
  );
}
