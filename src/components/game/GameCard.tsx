import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CodeGame } from '@/api/schema';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGameState } from '@/hooks/useCodeGame';
import { CODE_LENGTH } from '@/utils/codeGame';
import { formatCoins } from '@/utils/walletTransaction';

import { DigitTiles } from './DigitTiles';
import { describeNextRound, describeRemainingGuesses } from './gameTexts';
import { StageBackdrop } from './StageBackdrop';

/** Opens Crack the Code. While `game` is unknown it shows a general line, and the game's screen says why. */
export function GameCard({ game }: Readonly<{ game: CodeGame | undefined }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, round } = useGameState(game ?? {});
  const title = t('bonus.game.title');
  const winningValue = status === 'won' ? round.guesses.at(-1)?.value : undefined;

  function describeGame(): [headline: string, details: string] {
    if (!game) return [t('bonus.game.generalHeadline'), t('bonus.game.generalDetails')];
    if (status === 'staff')
      return [t('bonus.game.outcomes.staff.title'), t('bonus.game.generalDetails')];
    if (status !== 'playable') {
      return [t(`bonus.game.outcomes.${status}.title`), describeNextRound(t, game)];
    }
    const coins = formatCoins(t, round.prizeCoins);
    return [t('bonus.game.win', { coins }), describeRemainingGuesses(t, round)];
  }

  const [headline, details] = describeGame();
  return (
    <Theme name="dark">
      <Touchable
        role="button"
        label={[title, headline, details].join(', ')}
        onPress={() => navigation.navigate('CodeGame')}
        gap={28}
        padding={20}
        borderRadius="$card"
        overflow="hidden"
      >
        <StageBackdrop />
        <DigitTiles
          value={winningValue ?? '?'.repeat(CODE_LENGTH)}
          appearance={winningValue ? 'winning' : 'hidden'}
        />
        <YStack gap="$xs">
          <Text variant="cardTitle">{title}</Text>
          <XStack alignItems="flex-end" gap="$sm">
            <YStack flex={1}>
              <Text variant="amount" color="coin">
                {headline}
              </Text>
              <Text variant="caption">{details}</Text>
            </YStack>
            <YStack
              minHeight={44}
              justifyContent="center"
              paddingHorizontal="$xl"
              borderRadius="$full"
              backgroundColor="$text"
            >
              <Text variant="bodyStrong" color="background">
                {t(status === 'playable' ? 'bonus.game.play' : 'bonus.game.view')}
              </Text>
            </YStack>
          </XStack>
        </YStack>
      </Touchable>
    </Theme>
  );
}
