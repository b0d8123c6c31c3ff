import type { ReactNode } from 'react';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export interface StatusBadge {
  label: string;
  tone?: BadgeTone;
}

interface EntityRowProps {
  leading?: ReactNode;
  overline?: string;
  title: string;
  /** Muted lines below the title. Empty ones are left out. */
  details: (string | undefined)[];
  badge?: StatusBadge | false;
  /** Without it, the row is plain text. */
  onPress?: () => void;
}

export function EntityRow({
  leading,
  overline,
  title,
  details,
  badge,
  onPress,
}: Readonly<EntityRowProps>) {
  const lines = details.filter(Boolean);
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: '$md',
    paddingVertical: '$md',
    minHeight: 54,
  } as const;
  const content = (
    <>
      {leading}
      <YStack flex={1} gap={2}>
        {overline ? (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        ) : null}
        <XStack flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap={2}>
          <Text variant="bodyStrong" numberOfLines={2} flexShrink={1}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </XStack>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" color="muted" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </YStack>
    </>
  );
  if (!onPress)
    return (
      <XStack {...layout} accessible>
        {content}
      </XStack>
    );
  const label = [title, badge && badge.label, overline, ...lines].filter(Boolean).join(', ');
  return (
    <Touchable {...layout} label={label} onPress={onPress}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
