import type { Slot } from '@/api/schema';

import { createTimetable, getSlotState } from '../timetable';

function createSlot(startsAt: string, endsAt: string, floor = 'Main Floor'): Slot {
  return { id: startsAt, version: 1, dj: { id: 'dj', name: 'Ilka' }, floor, startsAt, endsAt };
}

function listHourLabels(slot: Slot, timeZone = 'Europe/Berlin'): string[] {
  return createTimetable([slot], timeZone).hourMarks.map((mark) => mark.label);
}

describe('createTimetable', () => {
  const midnightSlot = createSlot('2027-06-12T23:30:00+02:00', '2027-06-13T00:30:00+02:00');
  const autumnSlot = createSlot('2027-10-31T01:00:00+02:00', '2027-10-31T03:00:00+01:00');

  it('spans whole hours across midnight', () => {
    expect(listHourLabels(midnightSlot)).toEqual(['23:00', '00:00', '01:00']);
  });

  it('names the new day at midnight', () => {
    const { hourMarks } = createTimetable([midnightSlot], 'Europe/Berlin');

    expect(hourMarks.map((mark) => mark.dayLabel)).toEqual([undefined, 'Sun', undefined]);
  });

  it('repeats an hour when the clocks go back', () => {
    expect(listHourLabels(autumnSlot)).toEqual(['01:00', '02:00', '02:00', '03:00']);
  });

  it('skips an hour when the clocks go forward', () => {
    const slot = createSlot('2027-03-28T01:00:00+01:00', '2027-03-28T04:00:00+02:00');

    expect(listHourLabels(slot)).toEqual(['01:00', '03:00', '04:00']);
  });

  it.each([
    [autumnSlot, true],
    [midnightSlot, false],
  ])('reports whether the clocks change (%#)', (slot, expected) => {
    expect(createTimetable([slot], 'Europe/Berlin').hasClockChange).toBe(expected);
  });

  it('aligns the hours with a zone that has a half-hour offset', () => {
    const slot = createSlot('2027-06-12T22:15:00+05:30', '2027-06-12T23:00:00+05:30');

    expect(listHourLabels(slot, 'Asia/Kolkata')).toEqual(['22:00', '23:00']);
  });

  it('groups floors regardless of case', () => {
    const slots = ['Main Floor', 'The Nest', 'main floor'].map((floor) => ({
      ...midnightSlot,
      floor,
    }));

    const { floors } = createTimetable(slots, 'Europe/Berlin');

    expect(floors.map((floor) => [floor.name, floor.slots.length])).toEqual([
      ['Main Floor', 2],
      ['The Nest', 1],
    ]);
  });
});

describe('getSlotState', () => {
  it.each([
    ['2027-06-12T21:59:00Z', 'upcoming'],
    ['2027-06-12T22:00:00Z', 'playing'],
    ['2027-06-12T23:00:00Z', 'finished'],
  ])('at %s is %s', (now, expectedState) => {
    const slot = createSlot('2027-06-12T22:00:00Z', '2027-06-12T23:00:00Z');

    expect(getSlotState(slot, Date.parse(now))).toBe(expectedState);
  });
});
