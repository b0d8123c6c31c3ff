import type {
  AdminCodeRound,
  AdminEvent,
  AdminTicketType,
  Dj,
  EventSummary,
  FaqEntry,
  Post,
  Reward,
  Slot,
  Venue,
  VipArea,
} from '@/api/schema';
import { AdminDjsScreen } from '@/screens/admin-content/AdminDjsScreen';
import { AdminEventScreen } from '@/screens/admin-content/AdminEventScreen';
import { AdminEventsScreen } from '@/screens/admin-content/AdminEventsScreen';
import { AdminFaqScreen } from '@/screens/admin-content/AdminFaqScreen';
import { AdminPostsScreen } from '@/screens/admin-content/AdminPostsScreen';
import { AdminRewardsScreen } from '@/screens/admin-content/AdminRewardsScreen';
import { AdminRoundsScreen } from '@/screens/admin-content/AdminRoundsScreen';
import { AdminVenuesScreen } from '@/screens/admin-content/AdminVenuesScreen';
import { AdminVipAreasScreen } from '@/screens/admin-content/AdminVipAreasScreen';
import { DjEditorScreen } from '@/screens/admin-content/DjEditorScreen';
import { EventEditorScreen } from '@/screens/admin-content/EventEditorScreen';
import { FaqEntryEditorScreen } from '@/screens/admin-content/FaqEntryEditorScreen';
import { PostEditorScreen } from '@/screens/admin-content/PostEditorScreen';
import { RewardEditorScreen } from '@/screens/admin-content/RewardEditorScreen';
import { RoundEditorScreen } from '@/screens/admin-content/RoundEditorScreen';
import { SlotEditorScreen } from '@/screens/admin-content/SlotEditorScreen';
import { TicketTypeEditorScreen } from '@/screens/admin-content/TicketTypeEditorScreen';
import { VenueEditorScreen } from '@/screens/admin-content/VenueEditorScreen';
import { VipAreaEditorScreen } from '@/screens/admin-content/VipAreaEditorScreen';

import type { ScreenMap } from '../types';

/** An editor takes the entity itself, not its ID, so that a refetch cannot change the version that it edits. */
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
  VenueEditor: { venue: Venue } | undefined;
  EventEditor: { adminEvent: AdminEvent } | undefined;
  TicketTypeEditor: { event: EventSummary; ticketType?: AdminTicketType };
  SlotEditor: { adminEvent: AdminEvent; slot?: Slot };
  DjEditor: { dj: Dj } | undefined;
  PostEditor: { post?: Post; timeZone: string };
  FaqEntryEditor: { entry?: FaqEntry; categories: string[] };
  VipAreaEditor: { area: VipArea } | undefined;
  RewardEditor: { reward: Reward } | undefined;
  RoundEditor: { round?: AdminCodeRound; timeZone: string; previousEndsAt?: string };
};

export const adminContentScreens: ScreenMap<AdminContentRoutes> = {
  AdminDjs: AdminDjsScreen,
  AdminEvent: AdminEventScreen,
  AdminEvents: AdminEventsScreen,
  AdminFaq: AdminFaqScreen,
  AdminPosts: AdminPostsScreen,
  AdminRewards: AdminRewardsScreen,
  AdminRounds: AdminRoundsScreen,
  AdminVenues: AdminVenuesScreen,
  AdminVipAreas: AdminVipAreasScreen,
  DjEditor: DjEditorScreen,
  EventEditor: EventEditorScreen,
  FaqEntryEditor: FaqEntryEditorScreen,
  PostEditor: PostEditorScreen,
  RewardEditor: RewardEditorScreen,
  RoundEditor: RoundEditorScreen,
  SlotEditor: SlotEditorScreen,
  TicketTypeEditor: TicketTypeEditorScreen,
  VenueEditor: VenueEditorScreen,
  VipAreaEditor: VipAreaEditorScreen,
};
