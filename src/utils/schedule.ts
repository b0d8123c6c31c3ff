import { DAY_MS, fromWallClock, toWallClock } from './time';

const SATURDAY_INDEX = 6;

/** Reads "23:30", "23.30", "2330", "930" or "9" as HH:mm. Returns undefined for anything else. */
export function parseClockTime(text: string): string | undefined {
  const [, hours, minutes = '00'] = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  if (hours === undefined || Number(hours) > 24) return undefined;
  return `${String(Number(hours) % 24).padStart(2, '0')}:${minutes}`;
}

/** Moves a yyyy-MM-dd date by `dayCount` days. */
export const addDays = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 'yyyy-MM-dd'.length);

export const getDatePart = (wallClock: string): string => wallClock.slice(0, 'yyyy-MM-dd'.length);

/** Returns the first wall-clock time at or after `earliest` that shows `clockTime`. */
export function findNextWallClock(earliest: string, clockTime: string): string {
  const date = getDatePart(earliest);
  const sameDay = `${date}T${clockTime}`;
  return sameDay >= earliest ? sameDay : `${addDays(date, 1)}T${clockTime}`;
}

export function findNextSaturday(nowMs: number, timeZone: string): string {
  const today = getDatePart(toWallClock(nowMs, timeZone));
  return addDays(today, SATURDAY_INDEX - new Date(today).getUTCDay());
}

/**
 * Like fromWallClock, but returns `savedInstant` while the field still shows it. A conversion would
 * drop its seconds, and could select the other occurrence of the hour that repeats in autumn.
 */
export function resolveWallClock(
  wallClock: string,
  timeZone: string,
  savedInstant?: string,
): string {
  return savedInstant && toWallClock(savedInstant, timeZone) === wallClock
    ? savedInstant
    : fromWallClock(wallClock, timeZone);
}

export interface NightTimes {
  /** The date on which the doors open. */
  date: string;
  doorsTime: string;
  startTime: string;
  endTime: string;
}

type NightInstants = Record<'doorsAt' | 'startsAt' | 'endsAt', string>;

/** Places the start and the end on the next day when their HH:mm times have passed midnight. */
export function resolveNight(
  { date, doorsTime, startTime, endTime }: NightTimes,
  timeZone: string,
  savedNight?: NightInstants,
): NightInstants {
  const doors = `${date}T${doorsTime}`;
  const start = findNextWallClock(doors, startTime);
  return {
    doorsAt: resolveWallClock(doors, timeZone, savedNight?.doorsAt),
    startsAt: resolveWallClock(start, timeZone, savedNight?.startsAt),
    endsAt: resolveWallClock(findNextWallClock(start, endTime), timeZone, savedNight?.endsAt),
  };
}

/** Like resolveNight for typed text. Returns undefined while a part of it is malformed. */
export function parseNight(times: NightTimes, timeZone: string): NightInstants | undefined {
  const [doorsTime, startTime, endTime] = [times.doorsTime, times.startTime, times.endTime].map(
    parseClockTime,
  );
  return times.date && doorsTime && startTime && endTime
    ? resolveNight({ date: times.date, doorsTime, startTime, endTime }, timeZone)
    : undefined;
}
