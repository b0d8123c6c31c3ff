import { DeleteAccountScreen } from '@/screens/more/DeleteAccountScreen';
import { ProfileScreen } from '@/screens/more/ProfileScreen';
import { RemindersScreen } from '@/screens/more/RemindersScreen';

import type { ScreenMap } from '../types';

export type AccountRoutes = {
  Profile: undefined;
  DeleteAccount: undefined;
  Reminders: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  Reminders: RemindersScreen,
};
