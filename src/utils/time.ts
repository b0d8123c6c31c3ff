import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An RFC 3339 string from the API, or Unix milliseconds. */
export type Instant = string | number;

/** The zone of this phone, for times that belong to no venue. */
export const getPhoneTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "23:00" */
export const formatTime = (instant: Instant, timeZone: string): string =>
  formatInTimeZone(instant, timeZone, 'HH:mm');

/** "Sat 12 Jun" */
export const formatDay = (instant: Instant, timeZone: string): string =>
  formatInTimeZone(instant, timeZone, 'EEE d MMM');

/** "Sat 12 Jun, 23:00" */
export const formatDayAndTime = (instant: Instant, timeZone: string): string =>
  formatInTimeZone(instant, timeZone, 'EEE d MMM, HH:mm');

/** "23:00–06:00" */
export const formatTimeRange = (start: Instant, end: Instant, timeZone: string): string =>
  `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;

/** Formats the date "2000-03-14" as "14 Mar 2000". */
export const formatCalendarDate = (date: string): string =>
  formatInTimeZone(`${date}T12:00:00Z`, 'UTC', 'd MMM yyyy');

/** Returns what a clock in `timeZone` shows at `instant`, as the date picker takes it. */
export const toWallClock = (instant: Instant, timeZone: string): string =>
  formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");

/** Returns the RFC 3339 instant at which a clock in `timeZone` shows `wallClock`. */
export const fromWallClock = (wallClock: string, timeZone: string): string =>
  fromZonedTime(wallClock, timeZone).toISOString();
