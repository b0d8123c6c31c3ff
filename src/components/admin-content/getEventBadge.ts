import type { TFunction } from 'i18next';

import type { EventSummary } from '@/api/schema';
import { hasEnded } from '@/utils/event';

import type { StatusBadge } from './EntityRow';

const tonesByStatus = {
  draft: 'warning',
  published: 'success',
  cancelled: 'error',
  ended: 'neutral',
} as const;

export function getEventBadge(t: TFunction, event: EventSummary, nowMs: number): StatusBadge {
  const status = event.status === 'published' && hasEnded(event, nowMs) ? 'ended' : event.status;
  return { label: t(`adminContent.event.statuses.${status}`), tone: tonesByStatus[status] };
}
