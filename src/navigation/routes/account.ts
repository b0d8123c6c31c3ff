import type { ScreenMap } from '../types';

export type AccountRoutes = {
  Profile: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {};
