import { useQueryClient } from '@tanstack/react-query';

import type { CodeGame } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { createGuessKey, getGameState } from '@/utils/codeGame';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useCurrentUser } from './useAuthentication';
import { useIsScreenActive } from './useIsScreenActive';
import { useServerTime } from './useServerTime';

const POLL_INTERVAL_MS = 30_000;

export function useCodeGame() {
  const refetchInterval = useIsScreenActive() && POLL_INTERVAL_MS;
  return useApiQuery('/rounds/active', {}, { isPersisted: true, staleTime: 0, refetchInterval });
}

export function useGameState(game: CodeGame) {
  return getGameState(game, useCurrentUser().role, useServerTime());
}

export function useSubmitGuess(roundId: string) {
  const queryClient = useQueryClient();
  const { playHaptic } = useServices();
  return useApiMutation({
    send: (api, value: string) =>
      api.POST('/rounds/{id}/guesses', {
        params: {
          path: { id: roundId },
          header: { 'Idempotency-Key': createGuessKey(roundId, value) },
        },
        body: { value },
      }),
    invalidates: ['/rounds/active', '/wallet', '/wallet/transactions'],
    onSuccess(round) {
      playHaptic(round.isWinner ? 'success' : 'selection');
      queryClient.setQueriesData<CodeGame>({ queryKey: ['/rounds/active'] }, (game) => ({
        ...game,
        round,
      }));
    },
  });
}
