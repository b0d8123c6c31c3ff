import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import type { AppServices } from '@/services/types';
import { parseDeepLink, type DeepLink } from '@/utils/deepLink';

export interface PendingLink {
  link: DeepLink | undefined;
  clearLink: () => void;
}

/** Holds the latest deep link or reminder tap until it is cleared, so that it outlasts a sign-in. */
export function usePendingLink({ reminderScheduler, crashReporter }: AppServices): PendingLink {
  const [link, setLink] = useState<DeepLink>();

  useEffect(() => {
    function handleUrl(url: string | null | undefined) {
      const parsedLink = url && parseDeepLink(url);
      if (parsedLink) setLink(parsedLink);
    }
    const handleInitialUrl = async () => handleUrl(await Linking.getInitialURL());
    handleInitialUrl().catch(crashReporter.reportError);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [crashReporter]);

  useEffect(
    () => reminderScheduler.subscribeToTaps(() => setLink({ type: 'checkIn' })),
    [reminderScheduler],
  );

  return { link, clearLink: useCallback(() => setLink(undefined), []) };
}
