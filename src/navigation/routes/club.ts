import type { ScreenMap } from '../types';

export type ClubRoutes = {
  EventDetail: { eventId: string };
  DjList: undefined;
  DjProgram: { eventId?: string } | undefined;
  ClubInfo: undefined;
  Faq: undefined;
};

export const clubScreens: ScreenMap<ClubRoutes> = {};
