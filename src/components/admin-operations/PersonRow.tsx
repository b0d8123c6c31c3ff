import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface PersonRowProps {
  name: string;
  email: string;
  trailing?: ReactNode;
}

export function PersonRow({ name, email, trailing }: Readonly<PersonRowProps>) {
  return (
    <XStack accessible alignItems="center" gap="$md">
      <Avatar name={name} size={40} />
      <YStack flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {email && email !== name ? (
          <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        ) : null}
      </YStack>
      {trailing}
    </XStack>
  );
}
