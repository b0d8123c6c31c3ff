import type { ReactNode } from 'react';

import { XStack, YStack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A link or a small button at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Readonly<SectionProps>) {
  return (
    <YStack gap="$sm" marginTop="$sm">
      <XStack alignItems="center" justifyContent="space-between" gap="$md">
        <Text role="heading" variant="heading" flexShrink={1}>
          {title}
        </Text>
        {action}
      </XStack>
      {children}
    </YStack>
  );
}
