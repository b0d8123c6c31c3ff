import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ThemeName } from '@/theme/colors';

export type Appearance = ThemeName | 'system';

/** Settings of this phone, which outlive a sign-out. */
interface Preferences {
  appearance: Appearance;
  areRemindersEnabled: boolean;
  cashierVenueId: string | null;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'dark', areRemindersEnabled: true, cashierVenueId: null }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
