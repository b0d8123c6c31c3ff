import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeGame } from '@/api/schema';
import { GameBoard } from '@/components/game/GameBoard';
import { GameOutcome } from '@/components/game/GameOutcome';
import { GameRulesSheet } from '@/components/game/GameRulesSheet';
import { GameWin } from '@/components/game/GameWin';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCodeGame, useGameState } from '@/hooks/useCodeGame';
import type { ScreenProps } from '@/navigation/types';

const SKELETON = [200, 76, 232].map((height) => <Skeleton key={height} height={height} />);

export function CodeGameScreen({ navigation }: Readonly<ScreenProps<'CodeGame'>>) {
  const { t } = useTranslation();
  const query = useCodeGame();
  const { status, round } = useGameState(query.data ?? {});
  const [isRulesOpen, setIsRulesOpen] = useState(false);
  const openRewards = () => navigation.popTo('Bonus');

  function renderGame(game: CodeGame) {
    if (status === 'playable') return <GameBoard key={round.id} round={round} />;
    return (
      <ScreenScroll onRefresh={query.refetch}>
        {status === 'won' ? (
          <GameWin game={game} round={round} onOpenRewards={openRewards} />
        ) : (
          <GameOutcome game={game} status={status} onOpenRewards={openRewards} />
        )}
      </ScreenScroll>
    );
  }

  return (
    <StackScreen
      title={t('bonus.game.title')}
      savedAtMs={query.dataUpdatedAt}
      headerAction={
        <IconButton
          icon="help-outline"
          label={t('bonus.game.rules.title')}
          onPress={() => setIsRulesOpen(true)}
        />
      }
    >
      {query.data ? (
        renderGame(query.data)
      ) : (
        <ScreenScroll>
          <QueryFallback query={query} skeleton={SKELETON} />
        </ScreenScroll>
      )}
      {isRulesOpen && <GameRulesSheet onClose={() => setIsRulesOpen(false)} />}
    </StackScreen>
  );
}
