import { groupByCategory, moveCategory, moveEntry } from '../faqOrder';

const createEntry = (id: string, category: string) => ({
  id,
  category,
  version: 1,
  question: id,
  answer: id,
});

const groups = groupByCategory([
  createEntry('age', 'Entry'),
  createEntry('cash', 'Paying'),
  createEntry('queue', 'Entry'),
]);

describe('FAQ order', () => {
  it('moves an entry inside its category', () => {
    expect(moveEntry(groups, 'queue', -1)).toEqual(['queue', 'age', 'cash']);
  });

  it('does not move an entry out of its category', () => {
    expect(moveEntry(groups, 'queue', 1)).toEqual(['age', 'queue', 'cash']);
  });

  it('moves a category with all its entries', () => {
    expect(moveCategory(groups, 'Entry', 1)).toEqual(['cash', 'age', 'queue']);
  });
});
