import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CodeGame, CodeRound } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { separateDigits } from '@/utils/codeGame';
import { formatSignedCoins } from '@/utils/walletTransaction';

import { CoinBurst } from './CoinBurst';
import { DigitTiles } from './DigitTiles';
import { NextRound } from './NextRound';
import { StageBackdrop } from './StageBackdrop';

interface GameWinProps {
  game: CodeGame;
  round: CodeRound;
  onOpenRewards: () => void;
}

export function GameWin({ game, round, onOpenRewards }: Readonly<GameWinProps>) {
  const { t } = useTranslation();
  const title = t('bonus.game.outcomes.won.title');
  const winningValue = round.guesses.at(-1)?.value ?? '';
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      <Theme name="dark">
        <Card flexGrow={1} alignItems="center" justifyContent="center" gap="$xl" padding="$xl">
          <StageBackdrop />
          <CoinBurst />
          <YStack gap="$sm">
            <Text role="heading" variant="hero" textAlign="center">
              {title}
            </Text>
            <Text variant="largeFigure" color="coin" textAlign="center">
              {formatSignedCoins(t, round.prizeCoins)}
            </Text>
            <Text textAlign="center">
              {t('bonus.game.prizeAdded', { count: round.guesses.length })}
            </Text>
          </YStack>
          <YStack
            accessible
            aria-label={t('bonus.game.winningCode', { digits: separateDigits(winningValue) })}
          >
            <DigitTiles value={winningValue} appearance="winning" />
          </YStack>
          {game.nextRoundStartsAt ? <NextRound game={game} /> : null}
        </Card>
      </Theme>
      <Button label={t('bonus.game.spendCoins')} onPress={onOpenRewards} />
    </>
  );
}
