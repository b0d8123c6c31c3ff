import type { EventSummary } from '@/api/schema';

import { formatDay, formatDayAndTime, formatTime, HOUR_MS } from './time';

const TONIGHT_HORIZON_MS = 18 * HOUR_MS;
const BUSINESS_NIGHT_START_TIME = '12:00';
/** Until this long after midnight, "tonight" means the night that began the day before. */
const NIGHT_END_MS = 6 * HOUR_MS;

type EventTimes = Pick<EventSummary, 'doorsAt' | 'endsAt'>;

export function hasEnded(event: EventTimes, nowMs: number): boolean {
  return Date.parse(event.endsAt) <= nowMs;
}

/** An event is tonight's when it has not ended and its doors open within 18 hours. */
export function isTonight(event: EventTimes, nowMs: number): boolean {
  return !hasEnded(event, nowMs) && Date.parse(event.doorsAt) - nowMs <= TONIGHT_HORIZON_MS;
}

/** Whether the doors open after the night of `nowMs`: at 01:00, doors at 17:30 pass isTonight but do not read as tonight's. */
export function opensAfterThisNight(
  { doorsAt, timeZone }: Pick<EventSummary, 'doorsAt' | 'timeZone'>,
  nowMs: number,
): boolean {
  const doorsMs = Date.parse(doorsAt);
  const formatNight = (timeMs: number) => formatDay(timeMs - NIGHT_END_MS, timeZone);
  const isAfterHoursEvent = formatTime(doorsMs, timeZone) < BUSINESS_NIGHT_START_TIME;
  return nowMs < doorsMs && !isAfterHoursEvent && formatNight(doorsMs) !== formatNight(nowMs);
}

/** Returns "22:30", or "Sat 12 Jun, 23:30" when midnight lies between `doorsAt` and `startsAt`. */
export function formatDoorsTime({
  doorsAt,
  startsAt,
  timeZone,
}: Pick<EventSummary, 'doorsAt' | 'startsAt' | 'timeZone'>): string {
  return formatDay(doorsAt, timeZone) === formatDay(startsAt, timeZone)
    ? formatTime(doorsAt, timeZone)
    : formatDayAndTime(doorsAt, timeZone);
}
