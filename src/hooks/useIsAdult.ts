import { isAdult } from '@/utils/order';

import { useCurrentUser } from './useAuthentication';
import { useServerTime } from './useServerTime';

export function useIsAdult(timeZone: string): boolean {
  const { birthDate } = useCurrentUser();
  const nowMs = useServerTime();
  return birthDate !== undefined && isAdult(birthDate, nowMs, timeZone);
}
