import type { QrPayloadSeries } from '@/api/schema';

const MAC_LENGTH = 22;

/** The server starts each payload at a multiple of this interval. */
export const QR_ROTATION_MS = 30_000;

export interface CurrentQrPayload {
  text: string;
  /** The server time at which the next payload replaces this one. */
  rotatesAtMs: number;
}

/** Returns the payload whose step contains `nowMs`, or undefined when no series covers that time. */
export function selectQrPayload(
  allSeries: readonly QrPayloadSeries[],
  nowMs: number,
): CurrentQrPayload | undefined {
  for (const { prefix, firstTimestamp, stepSeconds, macs } of allSeries) {
    const index = Math.floor((nowMs / 1000 - firstTimestamp) / stepSeconds);
    if (index >= 0 && index < macs.length / MAC_LENGTH) {
      const timestamp = firstTimestamp + index * stepSeconds;
      const mac = macs.slice(index * MAC_LENGTH, (index + 1) * MAC_LENGTH);
      return {
        text: `${prefix}.${timestamp}.${mac}`,
        rotatesAtMs: (timestamp + stepSeconds) * 1000,
      };
    }
  }
  return undefined;
}

/** Returns the time at which the next series begins, or undefined when none begins after `nowMs`. */
export function findNextSeriesStartMs(
  allSeries: readonly QrPayloadSeries[],
  nowMs: number,
): number | undefined {
  const laterStartsMs = allSeries
    .map(({ firstTimestamp }) => firstTimestamp * 1000)
    .filter((startMs) => startMs > nowMs);
  return laterStartsMs.length > 0 ? Math.min(...laterStartsMs) : undefined;
}
