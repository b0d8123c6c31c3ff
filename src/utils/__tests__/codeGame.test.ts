import type { CodeRound } from '@/api/schema';
import { openRound } from '@dev/fake-server/responses/wallet';

import { createGuessKey, getGameState } from '../codeGame';

const startsAtMs = Date.parse(openRound.startsAt);

describe('getGameState', () => {
  it.each<[string, Partial<CodeRound>]>([
    ['playable', {}],
    ['outOfGuesses', { maximumGuessCount: openRound.guesses.length }],
    ['won', { status: 'cracked', isWinner: true }],
    ['cracked', { status: 'cracked' }],
    ['ended', { status: 'ended' }],
  ])('returns %s for a round with %j', (expectedStatus, changes) => {
    const game = { round: { ...openRound, ...changes } };

    expect(getGameState(game, 'guest', startsAtMs).status).toBe(expectedStatus);
  });

  it('returns noRound without a round', () => {
    expect(getGameState({}, 'guest', startsAtMs).status).toBe('noRound');
  });

  it('closes an open round at its end time', () => {
    const endsAtMs = Date.parse(openRound.endsAt);

    expect(getGameState({ round: openRound }, 'guest', endsAtMs).status).toBe('ended');
  });

  it('excludes staff from an open round', () => {
    expect(getGameState({ round: openRound }, 'cashier', startsAtMs).status).toBe('staff');
  });
});

describe('createGuessKey', () => {
  it('returns a UUID that ends with the value', () => {
    expect(createGuessKey('019a7c1e-52f0-7b3d-8a41-6c2e9f0b7d5a', '0071')).toBe(
      '019a7c1e-52f0-7b3d-8a41-6c2e9f0b0071',
    );
  });
});
