import { useState } from 'react';

import type { FaqEntry } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function FaqItem({
  entry,
  isExpandedByDefault,
}: Readonly<{ entry: FaqEntry; isExpandedByDefault: boolean }>) {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  return (
    <YStack>
      <Touchable
        role="button"
        label={entry.question}
        isExpanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        minHeight={54}
        paddingVertical="$md"
      >
        <Text variant="bodyStrong" flex={1}>
          {entry.question}
        </Text>
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          color={isExpanded ? 'accent' : 'muted'}
        />
      </Touchable>
      {isExpanded && (
        <YStack paddingBottom="$lg">
          <Text color="muted">{entry.answer}</Text>
        </YStack>
      )}
    </YStack>
  );
}
