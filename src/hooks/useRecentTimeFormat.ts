import { useTranslation } from 'react-i18next';

import { DAY_MS, formatDayAndTime, formatTime, getPhoneTimeZone, toWallClock } from '@/utils/time';

import { useServerTime } from './useServerTime';

/** Returns a function that formats a past instant as "Today, 23:41", "Yesterday, 21:05" or "Sun 6 Jun, 19:22". */
export function useRecentTimeFormat() {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  return (instant: string, timeZone = getPhoneTimeZone()): string => {
    const getDateMs = (value: string | number) =>
      Date.parse(toWallClock(value, timeZone).slice(0, 'yyyy-MM-dd'.length));
    const dayCount = (getDateMs(nowMs) - getDateMs(instant)) / DAY_MS;
    const time = formatTime(instant, timeZone);
    if (dayCount === 0) return t('wallet.today', { time });
    if (dayCount === 1) return t('wallet.yesterday', { time });
    return formatDayAndTime(instant, timeZone);
  };
}
