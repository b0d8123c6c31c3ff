import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createSlotResource } from '@/api/adminResources';
import type { AdminEvent, Slot } from '@/api/schema';
import { createRequiredTextRule } from '@/forms/rules';
import { findNextWallClock, resolveWallClock } from '@/utils/schedule';
import { formatTime, formatTimeRange, HOUR_MS, toWallClock } from '@/utils/time';

import { createChoiceRule, createClockTimeRule } from './rules';
import { useEditor } from './useEditor';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

/** A new set follows the last one, or opens the night when that one closes it. */
function suggestPeriod({ event, slots }: AdminEvent) {
  const eventEndMs = Date.parse(event.endsAt);
  const lastEndMs = Date.parse(slots.at(-1)?.endsAt ?? event.startsAt);
  const startsAt = lastEndMs < eventEndMs ? lastEndMs : Date.parse(event.startsAt);
  return { startsAt, endsAt: Math.min(startsAt + DEFAULT_DURATION_MS, eventEndMs) };
}

export function useSlotEditor(entity: Slot | undefined, adminEvent: AdminEvent) {
  const { t } = useTranslation();
  const { id, doorsAt, endsAt, timeZone } = adminEvent.event;
  // An event is shorter than a day, so a time of day identifies one moment of it.
  const placeInEvent = (clockTime: string) =>
    findNextWallClock(toWallClock(doorsAt, timeZone), clockTime);
  const timeRule = createClockTimeRule(t).test(
    'isInsideEvent',
    t('adminContent.slot.outsideEvent', { range: formatTimeRange(doorsAt, endsAt, timeZone) }),
    (time) => !time || placeInEvent(time) <= toWallClock(endsAt, timeZone),
  );
  return useEditor({
    resource: createSlotResource(id),
    entity,
    schema: object({
      djId: createChoiceRule(t),
      floor: createRequiredTextRule(t),
      startTime: timeRule,
      endTime: timeRule.test(
        'isAfterStart',
        t('adminContent.validation.endAfterStart'),
        (time, { parent }) =>
          !time || !parent.startTime || placeInEvent(time) > placeInEvent(parent.startTime),
      ),
    }),
    createValues(slot) {
      const period = slot ?? suggestPeriod(adminEvent);
      const defaultFloor: string = t('adminContent.slot.defaultFloor');
      return {
        djId: slot?.dj.id ?? '',
        floor: (slot ?? adminEvent.slots.at(-1))?.floor ?? defaultFloor,
        startTime: formatTime(period.startsAt, timeZone),
        endTime: formatTime(period.endsAt, timeZone),
      };
    },
    // A set that opens or closes the night takes the event's exact instant, so that it lies inside it.
    createInput: ({ djId, floor, startTime, endTime }, slot) => ({
      djId,
      floor,
      startsAt: resolveWallClock(placeInEvent(startTime), timeZone, slot?.startsAt ?? doorsAt),
      endsAt: resolveWallClock(placeInEvent(endTime), timeZone, slot?.endsAt ?? endsAt),
    }),
  });
}
