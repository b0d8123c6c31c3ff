import type { EventVipArea, VipBooking } from '@/api/schema';

export const isAreaRequestable = (area: EventVipArea): boolean =>
  area.isAvailable && !area.hasOpenRequest;

/** A cancellation at exactly `refundableUntil` is too late. */
export const isRefundable = (refundableUntil: string, nowMs: number): boolean =>
  nowMs < Date.parse(refundableUntil);

/** Returns what cancelling at `nowMs` refunds, also for a booking that was fetched earlier. */
export const getCancellationRefundCents = (booking: VipBooking, nowMs: number): number =>
  isRefundable(booking.refundableUntil, nowMs) ? booking.cancellationRefundCents : 0;
