import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { XStack, YStack } from '@/components/ui/Stack';

const MINIMUM_COLUMN_WIDTH = 84;

/** Lays short fields side by side. They wrap at a large font scale. */
export function FieldRow({ children }: Readonly<{ children: ReactNode }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flexWrap="wrap" gap="$md">
      {Children.map(children, (field) => (
        <YStack flexGrow={1} flexBasis={MINIMUM_COLUMN_WIDTH * fontScale}>
          {field}
        </YStack>
      ))}
    </XStack>
  );
}
