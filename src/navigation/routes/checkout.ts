import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { TopUpScreen } from '@/screens/checkout/TopUpScreen';
import { BookVipScreen } from '@/screens/vip/BookVipScreen';
import { VipBookingsScreen } from '@/screens/vip/VipBookingsScreen';

import type { ScreenMap } from '../types';

export type CheckoutRoutes = {
  Checkout: { eventId: string; ticketTypeId?: string };
  TopUp: { missingCents: number } | undefined;
  BookVip: { eventId?: string } | undefined;
  VipBookings: undefined;
};

export const checkoutScreens: ScreenMap<CheckoutRoutes> = {
  Checkout: CheckoutScreen,
  TopUp: TopUpScreen,
  BookVip: BookVipScreen,
  VipBookings: VipBookingsScreen,
};
