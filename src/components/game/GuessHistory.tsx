import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Guess } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { describeGuess } from './gameTexts';

const COUNT_COLUMN_WIDTH = 52;
const MAXIMUM_FONT_SCALE = 1.3;
/** More guesses than this get lower rows, so that they fit above the keypad. */
const MAXIMUM_TALL_ROW_COUNT = 3;

interface GuessHistoryProps {
  title: string;
  guesses: readonly Guess[];
}

export function GuessHistory({ title, guesses }: Readonly<GuessHistoryProps>) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const columnWidth = COUNT_COLUMN_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE);
  const isCompact = guesses.length > MAXIMUM_TALL_ROW_COUNT;
  return (
    <Card gap={isCompact ? 4 : 6} paddingVertical="$md">
      <XStack alignItems="flex-end" gap={6}>
        <Text variant="captionStrong" color="muted" flex={1}>
          {title}
        </Text>
        {[t('bonus.game.exact'), t('bonus.game.misplaced')].map((label) => (
          <YStack key={label} aria-hidden width={columnWidth}>
            <Text
              variant="captionStrong"
              color="muted"
              textAlign="center"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            >
              {label}
            </Text>
          </YStack>
        ))}
      </XStack>
      {guesses.map((guess, guessIndex) => (
        <XStack key={guessIndex} accessible aria-label={describeGuess(t, guess)} gap={6}>
          {Array.from(guess.value, (digit, digitIndex) => (
            <YStack
              key={digitIndex}
              flex={1}
              minHeight={isCompact ? 30 : 44}
              alignItems="center"
              justifyContent="center"
              borderRadius={isCompact ? 8 : '$thumbnail'}
              backgroundColor="$raised"
            >
              <Text variant="heading">{digit}</Text>
            </YStack>
          ))}
          <MatchCount
            icon="check-circle"
            color="success"
            count={guess.exactCount}
            width={columnWidth}
          />
          <MatchCount
            icon="swap-horiz"
            color="warning"
            count={guess.misplacedCount}
            width={columnWidth}
          />
        </XStack>
      ))}
    </Card>
  );
}

interface MatchCountProps {
  icon: IconName;
  color: 'success' | 'warning';
  count: number;
  width: number;
}

function MatchCount({ icon, color, count, width }: Readonly<MatchCountProps>) {
  const countColor = count > 0 ? color : 'muted';
  return (
    <XStack width={width} alignItems="center" justifyContent="center" gap="$xs">
      <Icon name={icon} size={18} color={countColor} />
      <Text variant="heading" color={countColor} isTabular>
        {count}
      </Text>
    </XStack>
  );
}
