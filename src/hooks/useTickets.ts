import { useApiQuery } from './useApiQuery';

/** The guest's upcoming tickets and incoming offers, soonest first. */
export const useTickets = () => useApiQuery('/tickets', {}, { isPersisted: true });
