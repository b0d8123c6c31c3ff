import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { PermissionStatus } from '@/services/types';

import { useIsForeground } from './useIsForeground';

/** Asks for the camera once, and reads the permission again when the user returns from the settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (!isForeground) return;
    camera
      .getPermission()
      .then((currentStatus) =>
        currentStatus === 'undetermined' ? camera.requestPermission() : currentStatus,
      )
      .then(
        (nextStatus) => setStatus(nextStatus === 'granted' ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
  }, [camera, isForeground]);

  return status;
}
