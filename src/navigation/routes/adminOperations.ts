import { AdminHomeScreen } from '@/screens/admin-operations/AdminHomeScreen';

import type { ScreenMap } from '../types';

export type AdminOperationRoutes = {
  AdminHome: undefined;
  AdminOrders: { eventId?: string } | undefined;
  AdminUsers: undefined;
  AdminUser: { userId: string };
  AuditLog: undefined;
  BlockedWallets: undefined;
  CancelEvent: { eventId: string };
  ComplimentaryTickets: { eventId: string };
  NightReport: undefined;
  VipRequests: undefined;
};

export const adminOperationScreens: ScreenMap<AdminOperationRoutes> = {
  AdminHome: AdminHomeScreen,
};
