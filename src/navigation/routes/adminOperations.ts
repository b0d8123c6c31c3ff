import { AdminHomeScreen } from '@/screens/admin-operations/AdminHomeScreen';
import { AdminOrdersScreen } from '@/screens/admin-operations/AdminOrdersScreen';
import { AdminUsersScreen } from '@/screens/admin-operations/AdminUsersScreen';
import { AdminUserScreen } from '@/screens/admin-operations/AdminUserScreen';
import { AuditLogScreen } from '@/screens/admin-operations/AuditLogScreen';
import { BlockedWalletsScreen } from '@/screens/admin-operations/BlockedWalletsScreen';
import { CancelEventScreen } from '@/screens/admin-operations/CancelEventScreen';
import { ComplimentaryTicketsScreen } from '@/screens/admin-operations/ComplimentaryTicketsScreen';
import { VipRequestsScreen } from '@/screens/admin-operations/VipRequestsScreen';
import { NightReportScreen } from '@/screens/report/NightReportScreen';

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
  AdminOrders: AdminOrdersScreen,
  AdminUsers: AdminUsersScreen,
  AdminUser: AdminUserScreen,
  AuditLog: AuditLogScreen,
  BlockedWallets: BlockedWalletsScreen,
  CancelEvent: CancelEventScreen,
  ComplimentaryTickets: ComplimentaryTicketsScreen,
  NightReport: NightReportScreen,
  VipRequests: VipRequestsScreen,
};
