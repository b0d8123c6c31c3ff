import type { ScreenMap } from '../types';

export type TicketRoutes = {
  Ticket: { ticketId: string };
  CheckIn: undefined;
  VipPass: { bookingId: string };
};

export const ticketScreens: ScreenMap<TicketRoutes> = {};
