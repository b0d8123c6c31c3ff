import type { CodeGame, CodeRound, Role } from '@/api/schema';

export const CODE_LENGTH = 4;

export type GameState =
  | { status: 'noRound'; round?: undefined }
  | {
      status: 'playable' | 'won' | 'outOfGuesses' | 'cracked' | 'ended' | 'staff';
      round: CodeRound;
    };

/** A cached round can still say `open` after its `endsAt`, so `nowMs` also closes it. */
export function getGameState({ round }: CodeGame, role: Role, nowMs: number): GameState {
  if (!round || round.status === 'scheduled') return { status: 'noRound' };
  if (round.isWinner) return { status: 'won', round };
  if (round.status === 'cracked') return { status: 'cracked', round };
  if (round.status === 'ended' || Date.parse(round.endsAt) <= nowMs) {
    return { status: 'ended', round };
  }
  if (role !== 'guest') return { status: 'staff', round };
  return { status: countRemainingGuesses(round) > 0 ? 'playable' : 'outOfGuesses', round };
}

export function countRemainingGuesses(round: CodeRound): number {
  return round.maximumGuessCount - round.guesses.length;
}

/**
 * Returns a guess's idempotency key: the round's UUID with `value` as its last digits. The same value
 * always has the same key, so it uses one guess even when it is sent again after an app restart.
 */
export function createGuessKey(roundId: string, value: string): string {
  return roundId.slice(0, -CODE_LENGTH) + value;
}

/** Separates the digits of `value`, so that a screen reader does not announce one number. */
export function separateDigits(value: string): string {
  return Array.from(value).join(' ');
}
