import { create } from 'zustand';

import type { User } from '@/api/schema';
import type { SecureStore } from '@/services/types';

const SESSION_KEY = 'session';

export interface ActiveSession {
  token: string;
  user: User;
}

export const useSessionStore = create<{ session: ActiveSession | null }>(() => ({ session: null }));

export function setSession(session: ActiveSession | null): void {
  useSessionStore.setState({ session });
}

/** Changes the session of `userId`. A late response for an account that has signed out changes nothing. */
export function updateSession(userId: string, changes: Partial<ActiveSession>): void {
  useSessionStore.setState(({ session }) => ({
    session: session?.user.id === userId ? { ...session, ...changes } : session,
  }));
}

export async function restoreSession(secureStore: SecureStore): Promise<void> {
  const storedSession = await secureStore.getItem(SESSION_KEY);
  setSession(storedSession ? JSON.parse(storedSession) : null);
}

export function saveSession(
  secureStore: SecureStore,
  session: ActiveSession | null,
): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStore.deleteItem(SESSION_KEY);
}
