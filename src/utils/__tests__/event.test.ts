import { formatDoorsTime, opensAfterThisNight } from '../event';

const timeZone = 'Europe/Berlin';
const createInstant = (dayAndTime: string) => `2027-06-${dayAndTime}:00+02:00`;

describe('opensAfterThisNight', () => {
  it.each([
    ['12T09:00', '12T22:30', false],
    ['12T20:00', '13T00:30', false],
    ['13T01:30', '12T22:30', false],
    ['12T23:30', '13T17:00', true],
    ['13T01:00', '13T17:30', true],
  ])('at %s with doors at %s is %s', (now, doors, expected) => {
    const event = { doorsAt: createInstant(doors), timeZone };

    expect(opensAfterThisNight(event, Date.parse(createInstant(now)))).toBe(expected);
  });
});

describe('formatDoorsTime', () => {
  const doorsAt = createInstant('12T23:30');

  it('omits the day when the event starts on the same day', () => {
    const startsAt = createInstant('12T23:45');

    expect(formatDoorsTime({ doorsAt, startsAt, timeZone })).toBe('23:30');
  });

  it('names the day when the event starts after midnight', () => {
    const startsAt = createInstant('13T00:30');

    expect(formatDoorsTime({ doorsAt, startsAt, timeZone })).toBe('Sat 12 Jun, 23:30');
  });
});
