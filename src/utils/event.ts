import type { EventSummary } from '@/api/schema';

import { HOUR_MS } from './time';

const TONIGHT_HORIZON_MS = 18 * HOUR_MS;

type EventTimes = Pick<EventSummary, 'doorsAt' | 'endsAt'>;

export function hasEnded(event: EventTimes, nowMs: number): boolean {
  return Date.parse(event.endsAt) <= nowMs;
}

/** An event is tonight's when it has not ended and its doors open within 18 hours. */
export function isTonight(event: EventTimes, nowMs: number): boolean {
  return !hasEnded(event, nowMs) && Date.parse(event.doorsAt) - nowMs <= TONIGHT_HORIZON_MS;
}
