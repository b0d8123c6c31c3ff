import { useTranslation } from 'react-i18next';

import type { Notification, NotificationKind } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecentTimeFormat } from '@/hooks/useRecentTimeFormat';

const iconsByKind: Record<NotificationKind, IconName> = {
  transfer: 'swap-horiz',
  vipDecision: 'weekend',
  eventCancelled: 'event-busy',
  refund: 'undo',
  stockReturned: 'local-fire-department',
  reminder: 'alarm',
  ticketIssued: 'confirmation-number',
};

interface NotificationCardProps {
  notification: Notification;
  isUnread: boolean;
  onPress: () => void;
}

export function NotificationCard({
  notification: { kind, title, body, createdAt },
  isUnread,
  onPress,
}: Readonly<NotificationCardProps>) {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormat();
  const time = formatRecentTime(createdAt);
  return (
    <Touchable
      role="button"
      label={[isUnread && t('inbox.unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={onPress}
      flexDirection="row"
      gap="$md"
      padding="$lg"
      borderRadius="$card"
      backgroundColor="$surface"
    >
      <IconCircle
        name={iconsByKind[kind]}
        color={isUnread ? 'onPrimary' : 'muted'}
        fill={isUnread ? 'primary' : 'raised'}
      />
      <YStack flex={1} gap={2}>
        <XStack alignItems="flex-start" gap="$sm">
          <Text variant="bodyStrong" flex={1}>
            {title}
          </Text>
          {isUnread && <Badge label={t('inbox.unread')} tone="accent" />}
        </XStack>
        <Text color="muted">{body}</Text>
        <YStack marginTop="$xs">
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </YStack>
      </YStack>
    </Touchable>
  );
}
