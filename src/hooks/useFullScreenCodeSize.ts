import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/metrics';

const MAXIMUM_SIZE = 320;

/** Returns the width of a QR code that fills a card inside the screen's gutters. */
export function useFullScreenCodeSize(maximumSize = MAXIMUM_SIZE): number {
  return Math.min(maximumSize, useWindowDimensions().width - 4 * spacing.lg);
}
