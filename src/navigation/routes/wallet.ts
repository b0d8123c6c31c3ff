import type { Voucher } from '@/api/schema';
import { BonusScreen } from '@/screens/bonus/BonusScreen';
import { CodeGameScreen } from '@/screens/bonus/CodeGameScreen';
import { VoucherScreen } from '@/screens/bonus/VoucherScreen';
import { VouchersScreen } from '@/screens/bonus/VouchersScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { PayCodeScreen } from '@/screens/wallet/PayCodeScreen';
import { StaffWalletScreen } from '@/screens/wallet/StaffWalletScreen';

import type { ScreenMap } from '../types';

export type WalletRoutes = {
  StaffWallet: undefined;
  PayCode: undefined;
  Bonus: undefined;
  CodeGame: undefined;
  Vouchers: undefined;
  Voucher: { voucher: Voucher };
  Inbox: undefined;
};

export const walletScreens: ScreenMap<WalletRoutes> = {
  StaffWallet: StaffWalletScreen,
  PayCode: PayCodeScreen,
  Bonus: BonusScreen,
  CodeGame: CodeGameScreen,
  Vouchers: VouchersScreen,
  Voucher: VoucherScreen,
  Inbox: InboxScreen,
};
