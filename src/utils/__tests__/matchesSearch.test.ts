import { matchesSearch } from '../search';

describe('matchesSearch', () => {
  it.each([
    ['Soirée', 'SOIREE'],
    ['Cafe', ' café '],
    ['Straße', 'strasse'],
    ['Røyk', 'royk'],
    ["What's on", 'what’s'],
  ])('finds in "%s" the search "%s"', (text, search) => {
    expect(matchesSearch(text, search)).toBe(true);
  });

  it('takes punctuation literally', () => {
    expect(matchesSearch('Slow Eclipse', '.*')).toBe(false);
  });
});
