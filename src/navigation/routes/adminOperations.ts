import type { ScreenMap } from '../types';

export type AdminOperationRoutes = {
  AdminHome: undefined;
  AdminOrders: { eventId?: string } | undefined;
  ComplimentaryTickets: { eventId: string };
  CancelEvent: { eventId: string };
};

export const adminOperationScreens: ScreenMap<AdminOperationRoutes> = {};
