import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountRoutes } from './routes/account';
import type { AdminContentRoutes } from './routes/adminContent';
import type { AdminOperationRoutes } from './routes/adminOperations';
import type { CheckoutRoutes } from './routes/checkout';
import type { ClubRoutes } from './routes/club';
import type { StaffRoutes } from './routes/staff';
import type { TicketRoutes } from './routes/tickets';
import type { WalletRoutes } from './routes/wallet';

export type TabName = 'Feed' | 'Events' | 'Wallet' | 'Staff' | 'Tickets' | 'More';

export type TabRoutes = Record<TabName, undefined>;

export type RootRoutes = {
  SignIn: undefined;
  OtpCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AdminContentRoutes &
  AdminOperationRoutes &
  CheckoutRoutes &
  ClubRoutes &
  StaffRoutes &
  TicketRoutes &
  WalletRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** The component of each route of one area. */
export type ScreenMap<Routes extends ParamListBase> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- useNavigation reads the routes from this interface.
    interface RootParamList extends RootRoutes {}
  }
}
