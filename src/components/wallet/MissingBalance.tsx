import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { LoadableQuery } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Replaces a balance that is unknown, which must never read as zero. */
export function MissingBalance({ query }: Readonly<{ query: LoadableQuery<unknown> }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <XStack alignItems="center" gap="$md" minHeight={52}>
      {isOnline && !query.error ? (
        <Skeleton width={170} height={38} borderRadius="$thumbnail" backgroundColor="$divider" />
      ) : (
        <Text variant="heading" flex={1}>
          {t(isOnline ? 'wallet.balanceLoadFailed' : 'wallet.balanceOffline')}
        </Text>
      )}
      {isOnline && query.error && (
        <IconButton
          icon="refresh"
          label={t('wallet.reloadBalance')}
          onPress={() => void query.refetch()}
        />
      )}
    </XStack>
  );
}
