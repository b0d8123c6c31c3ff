import {
  addDays,
  findNextSaturday,
  parseClockTime,
  resolveNight,
  resolveWallClock,
} from '../schedule';

describe('parseClockTime', () => {
  it.each([
    ['23:30', '23:30'],
    ['23.30', '23:30'],
    ['2330', '23:30'],
    ['930', '09:30'],
    ['130', '01:30'],
    [' 6 ', '06:00'],
    ['24', '00:00'],
  ])('reads "%s" as %s', (text, expectedTime) => {
    expect(parseClockTime(text)).toBe(expectedTime);
  });

  it.each(['', '25', '23:60', '23:5', '11pm'])('refuses "%s"', (text) => {
    expect(parseClockTime(text)).toBeUndefined();
  });
});

describe('resolveNight', () => {
  it('moves the times after midnight to the next day', () => {
    const times = { date: '2027-12-31', doorsTime: '23:30', startTime: '00:30', endTime: '06:00' };

    expect(resolveNight(times, 'America/New_York')).toEqual({
      doorsAt: '2028-01-01T04:30:00.000Z',
      startsAt: '2028-01-01T05:30:00.000Z',
      endsAt: '2028-01-01T11:00:00.000Z',
    });
  });

  it('follows a clock change during the night', () => {
    const times = { date: '2027-03-27', doorsTime: '23:00', startTime: '23:00', endTime: '06:00' };

    expect(resolveNight(times, 'Europe/Berlin')).toMatchObject({
      startsAt: '2027-03-27T22:00:00.000Z',
      endsAt: '2027-03-28T04:00:00.000Z',
    });
  });
});

describe('resolveWallClock', () => {
  it.each(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'])(
    'keeps the saved %s in the repeated hour',
    (savedInstant) => {
      expect(resolveWallClock('2027-10-31T02:30', 'Europe/Berlin', savedInstant)).toBe(
        savedInstant,
      );
    },
  );
});

describe('findNextSaturday', () => {
  it('counts from the date in the venue’s zone', () => {
    expect(findNextSaturday(Date.parse('2027-06-12T23:00Z'), 'Europe/Berlin')).toBe('2027-06-19');
  });
});

describe('addDays', () => {
  it('crosses the start of a year', () => {
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  });
});
