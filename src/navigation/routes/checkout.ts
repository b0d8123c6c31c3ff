import type { ScreenMap } from '../types';

export type CheckoutRoutes = {
  Checkout: { eventId: string; ticketTypeId?: string };
  TopUp: undefined;
  BookVip: { eventId?: string } | undefined;
  VipBookings: undefined;
};

export const checkoutScreens: ScreenMap<CheckoutRoutes> = {};
