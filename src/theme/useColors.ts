import { useThemeName } from '@tamagui/core';

import { palettes, type Palette } from './colors';

/** Returns the nearest theme's colours, for components that take no Tamagui tokens. */
export function useColors(): Palette {
  return useThemeName() === 'light' ? palettes.light : palettes.dark;
}
