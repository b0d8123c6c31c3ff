import type { ScreenMap } from '../types';

export type WalletRoutes = {
  StaffWallet: undefined;
  PayCode: undefined;
  Bonus: undefined;
  Inbox: undefined;
};

export const walletScreens: ScreenMap<WalletRoutes> = {};
