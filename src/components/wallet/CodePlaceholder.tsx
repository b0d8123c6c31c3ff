import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useColors } from '@/theme/useColors';

interface CodePlaceholderProps {
  size: number;
  offlineText: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces a QR code that is loading, has failed to load, or needs a connection. */
export function CodePlaceholder({ size, ...props }: Readonly<CodePlaceholderProps>) {
  return (
    <YStack
      width={size}
      minHeight={size}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      padding="$sm"
      borderRadius="$tile"
      backgroundColor="$raised"
    >
      <PlaceholderContent {...props} />
    </YStack>
  );
}

function PlaceholderContent({
  offlineText,
  error,
  onRetry,
}: Readonly<Omit<CodePlaceholderProps, 'size'>>) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  if (isOnline && !error) {
    return <ActivityIndicator aria-label={t('wallet.codeLoading')} color={colors.accent} />;
  }
  return (
    <>
      <Icon
        name={isOnline ? 'error-outline' : 'wifi-off'}
        size={28}
        color={isOnline ? 'error' : 'warning'}
      />
      <Text variant="captionStrong" textAlign="center">
        {isOnline ? t('wallet.codeLoadFailed') : offlineText}
      </Text>
      {isOnline && (
        <Button label={t('common.retry')} variant="plain" size="small" onPress={onRetry} />
      )}
    </>
  );
}
