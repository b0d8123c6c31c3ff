import type { FaqEntry } from '@/api/schema';

import { matchesSearch } from './search';

/** Returns the categories in the order of their first entries. */
export function listCategories(entries: readonly FaqEntry[]): string[] {
  return Array.from(new Set(entries.map((entry) => entry.category)));
}

/** Returns the entries that contain every word of `search`, in any order. */
export function searchFaqEntries(entries: readonly FaqEntry[], search: string): FaqEntry[] {
  const words = search.split(/\s+/).filter(Boolean);
  return entries.filter(({ category, question, answer }) =>
    words.every((word) => matchesSearch(`${category} ${question} ${answer}`, word)),
  );
}
