import { useTranslation } from 'react-i18next';

import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH, separateDigits } from '@/utils/codeGame';

/** The guess that is being typed, with a cursor in the next box. */
export function GuessDigits({ value }: Readonly<{ value: string }>) {
  const { t } = useTranslation();
  const label = value
    ? t('bonus.game.entry', { digits: separateDigits(value) })
    : t('bonus.game.emptyEntry');
  return (
    <XStack accessible aria-label={label} aria-live="polite" gap="$sm">
      {Array.from({ length: CODE_LENGTH }, (_, index) => {
        const digit = value[index];
        const isNext = index === value.length;
        return (
          <YStack
            key={index}
            flex={1}
            height={72}
            alignItems="center"
            justifyContent="center"
            borderRadius="$tile"
            borderWidth={isNext ? 2 : 1}
            borderColor={isNext ? '$accent' : '$inputBorder'}
            {...(digit && { backgroundColor: '$text', borderColor: '$text' })}
          >
            {digit ? (
              <Text variant="largeFigure" color="background">
                {digit}
              </Text>
            ) : null}
            {isNext && <YStack width={2} height={30} backgroundColor="$accent" />}
          </YStack>
        );
      })}
    </XStack>
  );
}
