import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServerTime } from '@/hooks/useServerTime';
import { hasEnded } from '@/utils/event';
import { parseNight, type NightTimes } from '@/utils/schedule';
import { formatDayAndTime } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

/** Spells out the days on which the typed times fall. */
export function NightSummary({
  times,
  timeZone,
}: Readonly<{ times: NightTimes; timeZone: string }>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const night = parseNight(times, timeZone);
  if (!night) return null;
  const period = t('adminContent.event.period', {
    start: formatDayAndTime(night.startsAt, timeZone),
    end: formatDayAndTime(night.endsAt, timeZone),
    city: formatZoneCity(timeZone),
  });
  return (
    <>
      <Notice text={period} />
      {hasEnded(night, nowMs) && <Notice tone="warning" text={t('adminContent.event.inThePast')} />}
    </>
  );
}
