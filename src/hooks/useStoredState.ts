import { useEffect, useState } from 'react';

import type { AppServices } from '@/services/types';
import { usePreferencesStore } from '@/stores/preferences';
import { useServerClockStore } from '@/stores/serverClock';
import { restoreSession, saveSession, useSessionStore } from '@/stores/session';

/** Restores the session and the settings, keeps the session saved, and returns whether the restore has ended. */
export function useStoredState({ secureStore, crashReporter }: AppServices): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([
      restoreSession(secureStore).catch(crashReporter.reportError),
      usePreferencesStore.persist.rehydrate(),
      useServerClockStore.persist.rehydrate(),
    ]).then(() => setIsRestored(true));
  }, [secureStore, crashReporter]);

  useEffect(() => {
    if (!isRestored) return;
    return useSessionStore.subscribe(({ session }) => {
      saveSession(secureStore, session).catch(crashReporter.reportError);
    });
  }, [isRestored, secureStore, crashReporter]);

  return isRestored;
}
