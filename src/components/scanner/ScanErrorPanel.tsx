import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { translateError } from '@/i18n/translateError';
import { useServices } from '@/services/ServicesContext';

import { ResultPanel } from './ResultPanel';
import { ScannerPanel } from './ScannerPanel';
import { ScanNextButton } from './ScanNextButton';

interface ScanActions {
  onRetry: () => void;
  onScanNext: () => void;
}

/** A scan that was refused, or whose outcome is unknown. */
export function ScanErrorPanel({ error, ...actions }: Readonly<ScanActions & { error: unknown }>) {
  const { t } = useTranslation();
  if (!isRefusal(error)) return <NoAnswerPanel {...actions} />;
  const isInvalidCode = hasErrorCode(error, 'QR_INVALID', 'QR_EXPIRED', 'WALLET_CLOSED');
  return (
    <ResultPanel
      tone="error"
      icon="close"
      headline={t(isInvalidCode ? 'door.results.invalid' : 'staff.scanner.failed')}
      message={translateError(t, error)}
      footer={<ScanNextButton onPress={actions.onScanNext} />}
    />
  );
}

/** Has no status colour, so that it is not mistaken for a verdict on the guest. */
function NoAnswerPanel({ onRetry, onScanNext }: Readonly<ScanActions>) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  useEffect(() => {
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(t('staff.scanner.noAnswer'));
  }, [playHaptic, t]);
  const footer = (
    <>
      <Button label={t('common.retry')} icon="refresh" size="staff" onPress={onRetry} />
      <Button label={t('staff.scanner.skip')} variant="plain" size="medium" onPress={onScanNext} />
    </>
  );
  return (
    <ScannerPanel footer={footer}>
      <XStack alignItems="center" gap="$lg">
        <IconCircle name="sync-problem" size={56} color="warning" fill="warningTonal" />
        <YStack flex={1} gap={2}>
          <Text role="heading" variant="cardTitle">
            {t('staff.scanner.noAnswer')}
          </Text>
          <Text color="muted">{t('staff.scanner.noAnswerHint')}</Text>
        </YStack>
      </XStack>
    </ScannerPanel>
  );
}
