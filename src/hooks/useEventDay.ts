import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { isTonight } from '@/utils/event';
import { formatDay } from '@/utils/time';

import { useServerTime } from './useServerTime';

/** Returns "Tonight", or the day on which the event starts: "Sat 12 Jun". */
export function useEventDay(event: EventSummary): string {
  const { t } = useTranslation();
  return isTonight(event, useServerTime())
    ? t('common.tonight')
    : formatDay(event.startsAt, event.timeZone);
}
