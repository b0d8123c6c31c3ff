import { useTranslation } from 'react-i18next';

import type { EventVipAreas } from '@/api/schema';
import { Notice } from '@/components/ui/Notice';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDayAndTime } from '@/utils/time';
import { isRefundable } from '@/utils/vipBooking';

/** Says before the payment whether a cancellation would refund the deposit. */
export function DepositTerms({
  offer: { event, refundableUntil },
}: Readonly<{ offer: EventVipAreas }>) {
  const { t } = useTranslation();
  const time = formatDayAndTime(refundableUntil, event.timeZone);
  return isRefundable(refundableUntil, useServerTime()) ? (
    <Notice text={t('vip.refundableTerms', { time })} />
  ) : (
    <Notice tone="warning" text={t('vip.nonRefundableTerms')} />
  );
}
