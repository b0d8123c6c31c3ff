import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useIsScreenActive } from './useIsScreenActive';

/** Raises the brightness and keeps the screen awake while a QR code is on show. */
export function useBrightScreen(): void {
  const { display } = useServices();
  const isActive = useIsScreenActive();
  useEffect(() => (isActive ? display.brighten() : undefined), [display, isActive]);
}
