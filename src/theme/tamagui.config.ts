import { createFont, createTamagui } from '@tamagui/core';

import { palettes } from './colors';
import { radii, spacing } from './metrics';
import { textVariants } from './typography';

export const tamaguiConfig = createTamagui({
  themes: palettes,
  tokens: {
    space: { ...spacing, true: spacing.lg },
    size: { ...spacing, true: spacing.lg },
    radius: radii,
    zIndex: { true: 0 },
    color: {},
  },
  fonts: {
    body: createFont({
      family: textVariants.body.fontFamily,
      size: { true: textVariants.body.fontSize },
    }),
  },
  settings: { disableSSR: true, styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads the token types from this interface.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
