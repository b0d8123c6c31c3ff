import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { TFunction } from 'i18next';

import { DAY_MS, getPhoneTimeZone, HOUR_MS, MINUTE_MS } from './time';

const MAXIMUM_RELATIVE_AGE_MS = 7 * DAY_MS;

/** Returns "2 hours ago", or the date for a post that is a week old or older. */
export function formatPostAge(t: TFunction, publishedAt: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(publishedAt);
  if (ageMs < MINUTE_MS) return t('feed.justNow');
  if (ageMs < HOUR_MS) return t('feed.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('feed.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < MAXIMUM_RELATIVE_AGE_MS)
    return t('feed.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  return formatInTimeZone(publishedAt, getPhoneTimeZone(), 'd MMM yyyy');
}
