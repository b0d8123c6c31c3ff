import type { ScreenMap } from '../types';

export type AdminContentRoutes = {
  AdminEvents: undefined;
  AdminEvent: { eventId: string };
  AdminVenues: undefined;
  AdminPosts: undefined;
  AdminDjs: undefined;
  AdminFaq: undefined;
  AdminVipAreas: undefined;
  AdminRewards: undefined;
  AdminRounds: undefined;
};

export const adminContentScreens: ScreenMap<AdminContentRoutes> = {};
