import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ScanNextButton({ onPress }: Readonly<{ onPress: () => void }>) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('staff.scanner.scanNext')}
      icon="qr-code-scanner"
      variant="onFill"
      size="staff"
      onPress={onPress}
    />
  );
}
