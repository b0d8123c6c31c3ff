import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileInput, User } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { setSession, updateSession, useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';

import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';

/** Outlives a sign-out: it gives this phone its own allowance of sign-in attempts. */
const DEVICE_TOKEN_KEY = 'deviceToken';

/** Returns the signed-in user, on screens that are only mounted with one. */
export function useCurrentUser(): User {
  const user = useSessionStore((state) => state.session?.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

/** Keeps the stored user up to date, so that a changed role shows without signing in again. */
export function useCurrentUserSync(): void {
  const { data: user } = useApiQuery('/me', {});
  useEffect(() => {
    if (user) updateSession(user.id, { user });
  }, [user]);
}

export function useRequestOtpCode() {
  const { secureStore } = useServices();
  return useApiMutation({
    async send(api, email: string) {
      const deviceToken = (await secureStore.getItem(DEVICE_TOKEN_KEY)) ?? undefined;
      return api.POST('/auth/request-code', { body: { email, deviceToken } });
    },
  });
}

export function useVerifyOtpCode() {
  const { secureStore } = useServices();
  return useApiMutation({
    async send(api, credentials: { email: string; otpCode: string }) {
      const deviceToken = (await secureStore.getItem(DEVICE_TOKEN_KEY)) ?? undefined;
      return api.POST('/auth/verify', { body: { ...credentials, deviceToken } });
    },
    async onSuccess({ token, user, deviceToken }) {
      await secureStore.setItem(DEVICE_TOKEN_KEY, deviceToken);
      setSession({ token, user });
    },
  });
}

export function useUpdateProfile() {
  return useApiMutation({
    send: (api, body: ProfileInput) => api.PUT('/me/profile', { body }),
    invalidates: ['/me'],
    onSuccess: (user) => updateSession(user.id, { user }),
  });
}

/** Ends the session on this phone even when the server cannot be told, and at once while offline. */
export function useSignOut() {
  const isOnline = useIsOnline();
  return useApiMutation({
    async send(api) {
      try {
        return isOnline ? await api.POST('/auth/sign-out') : {};
      } finally {
        setSession(null);
      }
    },
  });
}

/** Keeps the session when the request fails, because the other phones are still signed in. */
export function useSignOutEverywhere() {
  const { t } = useTranslation();
  return useApiMutation({
    send: (api) => api.POST('/auth/sign-out-everywhere'),
    onSuccess() {
      setSession(null);
      showToast(t('more.signOutEverywhere.done'));
    },
  });
}
