import type { Image } from '@/api/schema';
import { ClubInfoScreen } from '@/screens/club/ClubInfoScreen';
import { FaqScreen } from '@/screens/club/FaqScreen';
import { ImageViewerScreen } from '@/screens/club/ImageViewerScreen';
import { DjListScreen } from '@/screens/djs/DjListScreen';
import { DjProfileScreen } from '@/screens/djs/DjProfileScreen';
import { DjProgramScreen } from '@/screens/djs/DjProgramScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';
import { PostScreen } from '@/screens/feed/PostScreen';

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
  Post: PostScreen,
  DjList: DjListScreen,
  DjProfile: DjProfileScreen,
  DjProgram: DjProgramScreen,
  ClubInfo: ClubInfoScreen,
  Faq: FaqScreen,
};
