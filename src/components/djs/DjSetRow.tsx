import { useTranslation } from 'react-i18next';

import type { DjSet } from '@/api/schema';
import { EventRow } from '@/components/events/EventRow';
import { useEventDay } from '@/hooks/useEventDay';
import { useServerTime } from '@/hooks/useServerTime';
import { formatTimeRange } from '@/utils/time';
import { getSlotState } from '@/utils/timetable';

/** A set is listed under its event's night, even when it starts after midnight. */
export function DjSetRow({ set }: Readonly<{ set: DjSet }>) {
  const { t } = useTranslation();
  const { event, floor, startsAt, endsAt } = set;
  const day = useEventDay(event);
  const isPlaying = getSlotState(set, useServerTime()) === 'playing';
  return (
    <EventRow
      event={event}
      overline={`${isPlaying ? t('club.program.playing') : day} · ${formatTimeRange(startsAt, endsAt, event.timeZone)}`}
      subtitle={`${floor} · ${event.venueName}`}
    />
  );
}
