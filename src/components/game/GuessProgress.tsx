import { useTranslation } from 'react-i18next';

import type { CodeRound } from '@/api/schema';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

function getSegmentColor(index: number, currentIndex: number) {
  if (index === currentIndex) return '$accent';
  return index < currentIndex ? '$inputBorder' : '$raised';
}

export function GuessProgress({ round }: Readonly<{ round: CodeRound }>) {
  const { t } = useTranslation();
  const { guesses, maximumGuessCount: maximumCount } = round;
  return (
    <XStack alignItems="center" gap="$xs">
      <Text variant="bodyStrong" flex={1}>
        {t('bonus.game.guessNumber', { number: guesses.length + 1, maximumCount })}
      </Text>
      {Array.from({ length: maximumCount }, (_, index) => (
        <YStack
          key={index}
          width={20}
          height={6}
          borderRadius="$full"
          backgroundColor={getSegmentColor(index, guesses.length)}
        />
      ))}
    </XStack>
  );
}
