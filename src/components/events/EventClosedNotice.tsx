import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function EventClosedNotice({ reason }: Readonly<{ reason: 'cancelled' | 'ended' }>) {
  const { t } = useTranslation();
  const isCancelled = reason === 'cancelled';
  return (
    <Card
      accessible
      flexDirection="row"
      alignItems="center"
      gap="$md"
      backgroundColor={isCancelled ? '$errorTonal' : '$surface'}
    >
      <Icon name={isCancelled ? 'event-busy' : 'history'} color={isCancelled ? 'error' : 'muted'} />
      <YStack flex={1}>
        <Text variant="bodyStrong">{t(`events.detail.${reason}Title`)}</Text>
        <Text variant="caption">{t(`events.detail.${reason}Message`)}</Text>
      </YStack>
    </Card>
  );
}
