import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '@/stores/session';

const KEY_PREFIX = 'account:';

/** Persistent storage that belongs to one account and is erased when it signs out. */
export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export function createAccountStorage(userId: string | undefined): AccountStorage {
  const formatKey = (key: string) => `${KEY_PREFIX}${userId}:${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(formatKey(key)),
    removeItem: (key) => AsyncStorage.removeItem(formatKey(key)),
    async setItem(key, value) {
      // A response that arrives after the sign-out must not be stored again.
      if (userId && useSessionStore.getState().session?.user.id === userId) {
        await AsyncStorage.setItem(formatKey(key), value);
      }
    },
  };
}

/** Erases the stored data of every account except that of `currentUserId`. */
export async function eraseOtherAccounts(currentUserId: string | undefined): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(
      (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${currentUserId}:`),
    ),
  );
}
