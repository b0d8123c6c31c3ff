import { CheckInScreen } from '@/screens/tickets/CheckInScreen';
import { TicketScreen } from '@/screens/tickets/TicketScreen';
import { VipPassScreen } from '@/screens/tickets/VipPassScreen';

import type { ScreenMap } from '../types';

export type TicketRoutes = {
  Ticket: { ticketId: string };
  CheckIn: undefined;
  VipPass: { bookingId: string };
};

export const ticketScreens: ScreenMap<TicketRoutes> = {
  Ticket: TicketScreen,
  CheckIn: CheckInScreen,
  VipPass: VipPassScreen,
};
