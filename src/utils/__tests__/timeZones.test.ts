import { searchTimeZones } from '../timeZones';

describe('searchTimeZones', () => {
  it('finds a listed zone by its city', () => {
    expect(searchTimeZones('new york')).toEqual(['America/New_York']);
  });

  it('accepts an unlisted zone by its full name', () => {
    expect(searchTimeZones('america/denver')).toEqual(['America/Denver']);
  });

  it.each(['Mars/Olympus', '+02:00', 'CET'])('finds nothing for "%s"', (search) => {
    expect(searchTimeZones(search)).toEqual([]);
  });
});
