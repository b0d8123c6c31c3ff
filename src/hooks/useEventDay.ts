import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { isTonight, opensAfterThisNight } from '@/utils/event';
import { formatDay, formatTime } from '@/utils/time';

import { useServerTime } from './useServerTime';

/** Returns "Tonight", or the day of `instant`: "Sat 12 Jun". */
export function useEventDay(event: EventSummary, instant = event.startsAt): string {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  return isTonight(event, nowMs) && !opensAfterThisNight(event, nowMs)
    ? t('common.tonight')
    : formatDay(instant, event.timeZone);
}

/** Returns "Tonight · Doors 22:30". From `doorsAt` on it omits the time, which after midnight reads as the next evening's. */
export function useDoorsLabel(event: EventSummary): string {
  const { t } = useTranslation();
  const day = useEventDay(event, event.doorsAt);
  return Date.parse(event.doorsAt) <= useServerTime()
    ? t('events.doorsOpen', { day })
    : t('events.doorsAt', { day, time: formatTime(event.doorsAt, event.timeZone) });
}
