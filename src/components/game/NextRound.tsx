import { useTranslation } from 'react-i18next';

import type { CodeGame } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { describeNextRound } from './gameTexts';

export function NextRound({ game }: Readonly<{ game: CodeGame }>) {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      gap={6}
      maxWidth="100%"
      paddingHorizontal={14}
      paddingVertical="$sm"
      borderRadius="$card"
      backgroundColor="$scrim"
    >
      <Icon name="schedule" size={16} color="coin" />
      <Text variant="captionStrong" flexShrink={1}>
        {describeNextRound(t, game)}
      </Text>
    </XStack>
  );
}
