import { OUT_OF_VIEW_MS, RepeatedScanFilter } from '../RepeatedScanFilter';

const PAYLOAD = 'NJ1.T.0a1b.1800000000.first';
const ROTATED_PAYLOAD = 'NJ1.T.0a1b.1800000030.second';
const OTHER_PAYLOAD = 'NJ1.T.0a1c.1800000000.third';

describe('RepeatedScanFilter', () => {
  let filter: RepeatedScanFilter;
  beforeEach(() => {
    filter = new RepeatedScanFilter();
  });

  it('ignores the next payload of an ignored subject', () => {
    filter.ignoreSubject(PAYLOAD, 0);

    expect(filter.recordFrame(ROTATED_PAYLOAD, 1)).toBe(true);
  });

  it('passes the next payload when only one payload is ignored', () => {
    filter.ignorePayload(PAYLOAD, 0);

    expect(filter.recordFrame(ROTATED_PAYLOAD, 1)).toBe(false);
  });

  it('passes another subject', () => {
    filter.ignoreSubject(PAYLOAD, 0);

    expect(filter.recordFrame(OTHER_PAYLOAD, 1)).toBe(false);
  });

  it('keeps ignoring a code for as long as it stays in view', () => {
    filter.ignoreSubject(PAYLOAD, 0);
    filter.recordFrame(PAYLOAD, OUT_OF_VIEW_MS - 1);

    expect(filter.recordFrame(PAYLOAD, OUT_OF_VIEW_MS + 1)).toBe(true);
  });

  it('passes a code that has been out of view', () => {
    filter.ignoreSubject(PAYLOAD, 0);

    expect(filter.recordFrame(PAYLOAD, OUT_OF_VIEW_MS)).toBe(false);
  });

  it('ignores two codes that are in view together', () => {
    filter.ignoreSubject(PAYLOAD, 0);
    filter.ignoreSubject(OTHER_PAYLOAD, 1);

    expect([filter.recordFrame(PAYLOAD, 2), filter.recordFrame(OTHER_PAYLOAD, 3)]).toEqual([
      true,
      true,
    ]);
  });
});
