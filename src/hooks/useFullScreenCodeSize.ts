import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/metrics';

const MAXIMUM_SIZE = 320;

/** Returns the width of a QR code that fills a card inside the screen's gutters. */
export function useFullScreenCodeSize(): number {
  return Math.min(MAXIMUM_SIZE, useWindowDimensions().width - 4 * spacing.lg);
}
