import { useTranslation } from 'react-i18next';

import type { User } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function ProfileRow({ user, onPress }: Readonly<{ user: User; onPress: () => void }>) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      label={t('more.profileLabel', { name: user.displayName, email: user.email })}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap={14}
      paddingRight="$lg"
      paddingBottom={6}
    >
      <Avatar name={user.displayName} />
      <YStack flex={1}>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {user.email}
        </Text>
      </YStack>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
