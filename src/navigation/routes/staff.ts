import { CashierScreen } from '@/screens/cashier/CashierScreen';
import { CashierTransactionsScreen } from '@/screens/cashier/CashierTransactionsScreen';
import { AttendeesScreen } from '@/screens/door/AttendeesScreen';
import { DoorScreen } from '@/screens/door/DoorScreen';
import { VoucherScannerScreen } from '@/screens/staff/VoucherScannerScreen';
import type { CashierMode } from '@/utils/cashier';

import type { ScreenMap } from '../types';

export type StaffRoutes = {
  Door: undefined;
  Attendees: { eventId: string; timeZone: string };
  Cashier: { mode: CashierMode } | undefined;
  CashierTransactions: undefined;
  VoucherScanner: undefined;
};

export const staffScreens: ScreenMap<StaffRoutes> = {
  Door: DoorScreen,
  Attendees: AttendeesScreen,
  Cashier: CashierScreen,
  CashierTransactions: CashierTransactionsScreen,
  VoucherScanner: VoucherScannerScreen,
};
