import { calculateShares, layOutBars } from '../nightReport';

describe('layOutBars', () => {
  it('gives a single bar the full height', () => {
    expect(layOutBars([1250], 100).bars).toEqual([{ offset: 0, height: 100 }]);
  });

  it('hangs a negative value below the baseline', () => {
    expect(layOutBars([300, -100], 100)).toEqual({
      baselineOffset: 75,
      bars: [
        { offset: 0, height: 75 },
        { offset: 75, height: 25 },
      ],
    });
  });

  it('puts the baseline at the top when every value is negative', () => {
    expect(layOutBars([-50, -100], 100).baselineOffset).toBe(0);
  });

  it('keeps a thin bar when the only value is zero', () => {
    expect(layOutBars([0], 100).bars).toEqual([{ offset: 98, height: 2 }]);
  });
});

describe('calculateShares', () => {
  it('gives a negative amount no share', () => {
    expect(calculateShares([300, -50, 100])).toEqual([0.75, 0, 0.25]);
  });

  it('returns zeros without sales', () => {
    expect(calculateShares([0, 0])).toEqual([0, 0]);
  });
});
