import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconCircle } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useColors } from '@/theme/useColors';

import { ScannerPanel } from './ScannerPanel';
import { HasCameraProblemContext } from './ScannerScreen';

const ICON_SIZE = 56;

interface ReadyPanelProps {
  title?: string;
  hint: string;
  isChecking: boolean;
  footer?: ReactNode;
}

/** Shows while the scanner waits for a code, or for the server's answer. */
export function ReadyPanel({ title, hint, isChecking, footer }: Readonly<ReadyPanelProps>) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const hasCameraProblem = use(HasCameraProblemContext);
  if (hasCameraProblem) return footer ? <ScannerPanel footer={footer} /> : null;

  const readyTitle = isOnline ? (title ?? t('staff.scanner.ready')) : t('staff.scanner.offline');
  return (
    <ScannerPanel footer={footer}>
      <XStack accessible aria-live="polite" alignItems="center" gap="$lg" paddingBottom="$sm">
        {isChecking ? (
          <YStack width={ICON_SIZE} height={ICON_SIZE} justifyContent="center">
            <ActivityIndicator size="large" color={colors.accent} />
          </YStack>
        ) : (
          <IconCircle
            name={isOnline ? 'qr-code-scanner' : 'cloud-off'}
            size={ICON_SIZE}
            color={isOnline ? 'accent' : 'warning'}
            fill={isOnline ? 'accentTonal' : 'warningTonal'}
          />
        )}
        <YStack flex={1} gap={2}>
          <Text variant="cardTitle">{isChecking ? t('staff.scanner.checking') : readyTitle}</Text>
          <Text color="muted">{isOnline ? hint : t('staff.scanner.offlineHint')}</Text>
        </YStack>
      </XStack>
    </ScannerPanel>
  );
}
