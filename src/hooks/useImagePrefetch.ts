import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useIsOnline } from './useIsOnline';

/** Stores the images at `paths` on the phone's disk. A failed one is tried again on the next reconnect. */
export function useImagePrefetch(paths: readonly (string | undefined)[]): void {
  const { apiUrl, crashReporter } = useServices();
  const isOnline = useIsOnline();
  // A string keeps its identity between renders, which an array does not.
  const joinedPaths = [...new Set(paths)].filter(Boolean).join(' ');
  useEffect(() => {
    if (!isOnline || !joinedPaths) return;
    for (const path of joinedPaths.split(' '))
      Image.prefetch(apiUrl + path, 'disk').catch(crashReporter.reportError);
  }, [apiUrl, crashReporter, isOnline, joinedPaths]);
}
