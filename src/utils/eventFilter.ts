import type { EventListItem } from '@/api/schema';

import { matchesSearch } from './search';

export interface EventFilter {
  venueId?: string;
  hasTickets?: boolean;
  search?: string;
}

/** Applies the server's filter to an item of a cached list. */
export function matchesEventFilter({ event, sale }: EventListItem, filter: EventFilter): boolean {
  return (
    (!filter.venueId || event.venueId === filter.venueId) &&
    (!filter.hasTickets || sale.state === 'onSale') &&
    matchesSearch(event.title, filter.search ?? '')
  );
}

export function isFilterActive({ venueId, hasTickets, search }: EventFilter): boolean {
  return Boolean(venueId || hasTickets || search?.trim());
}
