import { findNextSeriesStartMs, selectQrPayload } from '../qrPayloads';

const [firstMac, secondMac] = ['a'.repeat(22), 'b'.repeat(22)];
const series = { prefix: 'id', firstTimestamp: 300, stepSeconds: 30, macs: firstMac + secondMac };
const laterSeries = { ...series, firstTimestamp: 900 };

describe('selectQrPayload', () => {
  it('keeps a payload until the end of its step', () => {
    expect(selectQrPayload([series], 329_999)).toEqual({
      text: `id.300.${firstMac}`,
      rotatesAtMs: 330_000,
    });
  });

  it('selects from the series that covers the time', () => {
    expect(selectQrPayload([series, laterSeries], 930_000)?.text).toBe(`id.930.${secondMac}`);
  });

  it.each([299_999, 360_000])('selects nothing outside the series, at %d ms', (nowMs) => {
    expect(selectQrPayload([series], nowMs)).toBeUndefined();
  });
});

describe('findNextSeriesStartMs', () => {
  it('skips a series that has begun', () => {
    expect(findNextSeriesStartMs([series, laterSeries], 400_000)).toBe(900_000);
  });

  it('finds nothing after the last series has begun', () => {
    expect(findNextSeriesStartMs([series, laterSeries], 900_000)).toBeUndefined();
  });
});
