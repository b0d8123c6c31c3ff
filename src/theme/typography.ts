import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Unbounded_700Bold } from '@expo-google-fonts/unbounded/700Bold';
import type { TextStyle } from 'react-native';

/** One family per weight, because Android does not select a bundled font's weight. */
export const fontAssets = {
  JakartaRegular: PlusJakartaSans_400Regular,
  JakartaSemiBold: PlusJakartaSans_600SemiBold,
  JakartaBold: PlusJakartaSans_700Bold,
  UnboundedBold: Unbounded_700Bold,
};

const DISPLAY_TRACKING = -0.035;

const createVariant = (
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
) => ({ fontFamily, fontSize, lineHeight });

const createDisplayVariant = (fontSize: number, lineHeight: number) => ({
  ...createVariant('UnboundedBold', fontSize, lineHeight),
  letterSpacing: fontSize * DISPLAY_TRACKING,
});

export const textVariants = {
  screenTitle: createDisplayVariant(22, 28),
  tabTitle: createDisplayVariant(28, 34),
  hero: createDisplayVariant(34, 38),
  balance: createDisplayVariant(44, 52),
  scanResult: createDisplayVariant(52, 54),
  scanResultLarge: createDisplayVariant(72, 80),
  tabLabel: createVariant('JakartaSemiBold', 11, 16),
  overline: {
    ...createVariant('JakartaBold', 11, 16),
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  caption: createVariant('JakartaRegular', 13, 18),
  captionStrong: createVariant('JakartaSemiBold', 13, 18),
  body: createVariant('JakartaRegular', 15, 22),
  bodyStrong: createVariant('JakartaSemiBold', 15, 22),
  amount: createVariant('JakartaBold', 15, 22),
  button: createVariant('JakartaSemiBold', 16, 22),
  heading: createVariant('JakartaBold', 17, 22),
  cardTitle: { ...createVariant('JakartaBold', 24, 30), letterSpacing: -0.4 },
  largeFigure: { ...createVariant('JakartaBold', 32, 38), letterSpacing: -0.6 },
  cashierAmount: { ...createVariant('JakartaBold', 64, 72), letterSpacing: -1.5 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
