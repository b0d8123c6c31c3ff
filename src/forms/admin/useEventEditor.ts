import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { eventResource } from '@/api/adminResources';
import type { AdminEvent, Venue } from '@/api/schema';
import { createOptionalTextRule, createRequiredTextRule } from '@/forms/rules';
import { useServerTime } from '@/hooks/useServerTime';
import { findNextSaturday, getDatePart, parseNight, resolveNight } from '@/utils/schedule';
import { formatTime, HOUR_MS, toWallClock } from '@/utils/time';

import { createChoiceRule, createClockTimeRule, createImageRule } from './rules';
import { useEditor } from './useEditor';

const MAXIMUM_DURATION_MS = 22 * HOUR_MS;
/** A longer gap means that the start was typed before the doors, and moved to the next day. */
const MAXIMUM_DOORS_GAP_MS = 12 * HOUR_MS;

export function getVenueTimeZone(venues: readonly Venue[], venueId: string | undefined): string {
  return (venues.find(({ id }) => id === venueId) ?? venues[0])?.timeZone ?? 'UTC';
}

function createSchema(t: TFunction, venues: readonly Venue[]) {
  return object({
    flyer: createImageRule(),
    title: createRequiredTextRule(t),
    venueId: createChoiceRule(t),
    date: createChoiceRule(t),
    doorsTime: createClockTimeRule(t),
    startTime: createClockTimeRule(t),
    endTime: createClockTimeRule(t),
    dressCode: createOptionalTextRule(),
    description: createOptionalTextRule(),
  }).test('isValidNight', (values, { createError }) => {
    const night = parseNight(values, getVenueTimeZone(venues, values.venueId));
    if (!night) return true;
    const doorsMs = Date.parse(night.doorsAt);
    if (Date.parse(night.startsAt) - doorsMs > MAXIMUM_DOORS_GAP_MS) {
      return createError({ path: 'startTime', message: t('adminContent.event.startBeforeDoors') });
    }
    if (night.endsAt <= night.startsAt) {
      return createError({ path: 'endTime', message: t('adminContent.validation.endAfterStart') });
    }
    if (Date.parse(night.endsAt) - doorsMs > MAXIMUM_DURATION_MS) {
      return createError({ path: 'endTime', message: t('adminContent.event.tooLong') });
    }
    return true;
  });
}

export function useEventEditor(
  entity: AdminEvent | undefined,
  venues: readonly Venue[],
  onCreated: (adminEvent: AdminEvent) => void,
) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  return useEditor({
    resource: eventResource,
    entity,
    onCreated,
    schema: createSchema(t, venues),
    createValues(adminEvent) {
      const event = adminEvent?.event;
      const timeZone = getVenueTimeZone(venues, event?.venueId);
      return {
        flyer: event?.flyer ?? null,
        title: event?.title ?? '',
        venueId: event?.venueId ?? venues[0]?.id ?? '',
        date: event
          ? getDatePart(toWallClock(event.doorsAt, timeZone))
          : findNextSaturday(nowMs, timeZone),
        doorsTime: event ? formatTime(event.doorsAt, timeZone) : '22:30',
        startTime: event ? formatTime(event.startsAt, timeZone) : '23:00',
        endTime: event ? formatTime(event.endsAt, timeZone) : '06:00',
        dressCode: adminEvent?.dressCode ?? '',
        description: adminEvent?.description ?? '',
      };
    },
    createInput: ({ flyer, title, venueId, dressCode, description, ...times }, adminEvent) => ({
      ...resolveNight(times, getVenueTimeZone(venues, venueId), adminEvent?.event),
      flyerId: flyer?.id,
      title,
      venueId,
      dressCode,
      description,
      isPublished: adminEvent?.event.status === 'published',
    }),
  });
}
