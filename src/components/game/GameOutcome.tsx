import { useTranslation } from 'react-i18next';

import type { CodeGame } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { GameState } from '@/utils/codeGame';

import { GuessHistory } from './GuessHistory';
import { NextRound } from './NextRound';
import { StageBackdrop } from './StageBackdrop';

type OutcomeStatus = Exclude<GameState['status'], 'playable' | 'won'>;

const iconsByStatus: Record<OutcomeStatus, IconName> = {
  outOfGuesses: 'lock',
  cracked: 'lock-open',
  ended: 'timer-off',
  noRound: 'hourglass-empty',
  staff: 'badge',
};

interface GameOutcomeProps {
  game: CodeGame;
  status: OutcomeStatus;
  onOpenRewards: () => void;
}

/** Says why the user cannot guess, and when the next round starts. */
export function GameOutcome({ game, status, onOpenRewards }: Readonly<GameOutcomeProps>) {
  const { t } = useTranslation();
  const guesses = game.round?.guesses ?? [];
  return (
    <>
      <Theme name="dark">
        <Card flexGrow={1} alignItems="center" justifyContent="center" gap="$lg" padding="$xl">
          <StageBackdrop />
          <IconCircle name={iconsByStatus[status]} size={72} color="coin" fill="scrim" />
          <YStack gap="$sm">
            <Text role="heading" variant="screenTitle" textAlign="center">
              {t(`bonus.game.outcomes.${status}.title`)}
            </Text>
            <Text textAlign="center">{t(`bonus.game.outcomes.${status}.message`)}</Text>
          </YStack>
          {status !== 'staff' && <NextRound game={game} />}
        </Card>
      </Theme>
      {guesses.length > 0 && <GuessHistory title={t('bonus.game.guesses')} guesses={guesses} />}

      <Button label={t('bonus.vouchers.seeRewards')} variant="secondary" onPress={onOpenRewards} />
    </>
  );
}
