import type { Image } from '@/api/schema';
import { ImageViewerScreen } from '@/screens/club/ImageViewerScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';

import type { ScreenMap } from '../types';

export type ClubRoutes = {
  EventDetail: { eventId: string };
  ImageViewer: { image: Image; title: string };
  Post: { postId: string };
  DjList: undefined;
  DjProfile: { djId: string };
  DjProgram: { eventId?: string } | undefined;
  ClubInfo: undefined;
  Faq: undefined;
};

export const clubScreens: ScreenMap<ClubRoutes> = {
  EventDetail: EventDetailScreen,
  ImageViewer: ImageViewerScreen,
};
