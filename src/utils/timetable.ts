import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import type { Slot } from '@/api/schema';

import { formatTime, HOUR_MS, MINUTE_MS } from './time';

export interface HourMark {
  timeMs: number;
  label: string;
  /** The weekday, on the first mark of a new day. */
  dayLabel?: string;
}

export interface FloorProgram {
  name: string;
  slots: Slot[];
}

/** An axis of elapsed time, so that a set keeps its true length across a clock change. */
export interface Timetable {
  startMs: number;
  endMs: number;
  hourMarks: HourMark[];
  floors: FloorProgram[];
  shortestSlotMs: number;
  hasClockChange: boolean;
}

export type SlotState = 'upcoming' | 'playing' | 'finished';

export function getSlotState(slot: Pick<Slot, 'startsAt' | 'endsAt'>, nowMs: number): SlotState {
  if (nowMs < Date.parse(slot.startsAt)) return 'upcoming';
  return nowMs < Date.parse(slot.endsAt) ? 'playing' : 'finished';
}

/** `slots` must be sorted by start, and must not be empty. */
export function createTimetable(slots: readonly Slot[], timeZone: string): Timetable {
  const startMs = floorToHour(
    Math.min(...slots.map((slot) => Date.parse(slot.startsAt))),
    timeZone,
  );
  const lastEndMs = Math.max(...slots.map((slot) => Date.parse(slot.endsAt)));
  const hourCount = Math.ceil((lastEndMs - startMs) / HOUR_MS);
  const endMs = startMs + hourCount * HOUR_MS;
  const formatOffset = (timeMs: number) => formatInTimeZone(timeMs, timeZone, 'xxx');
  return {
    startMs,
    endMs,
    hourMarks: Array.from({ length: hourCount + 1 }, (_, index) =>
      createHourMark(startMs + index * HOUR_MS, timeZone),
    ),
    floors: groupByFloor(slots),
    shortestSlotMs: Math.min(
      ...slots.map((slot) => Date.parse(slot.endsAt) - Date.parse(slot.startsAt)),
    ),
    hasClockChange: formatOffset(startMs) !== formatOffset(endMs),
  };
}

/** Uses the venue's clock, because some zones are not a whole number of hours from UTC. */
function floorToHour(timeMs: number, timeZone: string): number {
  const minuteOfHour = Number(formatInTimeZone(timeMs, timeZone, 'm'));
  return (Math.floor(timeMs / MINUTE_MS) - minuteOfHour) * MINUTE_MS;
}

function createHourMark(timeMs: number, timeZone: string): HourMark {
  const weekday = formatInTimeZone(timeMs, timeZone, 'EEE');
  const isNewDay = weekday !== formatInTimeZone(timeMs - HOUR_MS, timeZone, 'EEE');
  return { timeMs, label: formatTime(timeMs, timeZone), dayLabel: isNewDay ? weekday : undefined };
}

/** Ignores case, as the server's overlap check does. */
function groupByFloor(slots: readonly Slot[]): FloorProgram[] {
  const floorsByKey = new Map<string, FloorProgram>();
  for (const slot of slots) {
    const key = slot.floor.toLowerCase();
    const floor = floorsByKey.get(key) ?? { name: slot.floor, slots: [] };
    floor.slots.push(slot);
    floorsByKey.set(key, floor);
  }
  return Array.from(floorsByKey.values());
}
