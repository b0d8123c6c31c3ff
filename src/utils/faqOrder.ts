import type { FaqEntry } from '@/api/schema';

import { listCategories } from './faq';

export interface FaqGroup {
  /** The category's name. */
  id: string;
  entries: FaqEntry[];
}

export type MoveOffset = -1 | 1;

/** Groups the entries by category, in the order of each category's first entry. */
export function groupByCategory(entries: readonly FaqEntry[]): FaqGroup[] {
  return listCategories(entries).map((id) => ({
    id,
    entries: entries.filter(({ category }) => category === id),
  }));
}

function moveItem<Item extends { id: string }>(items: Item[], id: string, offset: MoveOffset) {
  const index = items.findIndex((item) => item.id === id);
  if (index < 0 || !items[index + offset]) return items;
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** Returns all entry IDs, with one entry moved inside its category. */
export const moveEntry = (groups: FaqGroup[], entryId: string, offset: MoveOffset): string[] =>
  groups.flatMap(({ entries }) => moveItem(entries, entryId, offset)).map(({ id }) => id);

/** Returns all entry IDs, with a whole category moved. */
export const moveCategory = (groups: FaqGroup[], category: string, offset: MoveOffset): string[] =>
  moveItem(groups, category, offset).flatMap(({ entries }) => entries.map(({ id }) => id));
