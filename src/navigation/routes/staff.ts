import type { ScreenMap } from '../types';

export type StaffRoutes = {
  Door: undefined;
  Cashier: undefined;
};

export const staffScreens: ScreenMap<StaffRoutes> = {};
