import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { TFunction } from 'i18next';

import type { CodeGame, CodeRound, Guess } from '@/api/schema';
import { getServerTimeMs } from '@/stores/serverClock';
import { countRemainingGuesses, separateDigits } from '@/utils/codeGame';
import { DAY_MS, formatDayAndTime, getPhoneTimeZone } from '@/utils/time';

/** Within this time a weekday names one date. */
const WEEKDAY_HORIZON_MS = 6 * DAY_MS;

function formatUpcomingTime(instant: string): string {
  return Date.parse(instant) - getServerTimeMs() < WEEKDAY_HORIZON_MS
    ? formatInTimeZone(instant, getPhoneTimeZone(), 'EEE HH:mm')
    : formatDayAndTime(instant, getPhoneTimeZone());
}

export function describeNextRound(t: TFunction, { nextRoundStartsAt }: CodeGame): string {
  return nextRoundStartsAt
    ? t('bonus.game.nextRound', { time: formatUpcomingTime(nextRoundStartsAt) })
    : t('bonus.game.noNextRound');
}

export function describeRemainingGuesses(t: TFunction, round: CodeRound): string {
  return t('bonus.game.remainingGuesses', {
    count: countRemainingGuesses(round),
    time: formatUpcomingTime(round.endsAt),
  });
}

export function describeGuess(t: TFunction, { value, exactCount, misplacedCount }: Guess): string {
  return t('bonus.game.guessResult', { digits: separateDigits(value), exactCount, misplacedCount });
}
