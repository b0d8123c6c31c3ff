import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/theme/colors';
import { textVariants, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

/** Text grows with the system's font scale up to this size. Display text is already that large. */
const MAXIMUM_SCALED_FONT_SIZE = 36;

type LayoutStyle = Pick<
  TextStyle,
  'flex' | 'flexShrink' | 'textAlign' | 'textDecorationLine' | 'opacity'
>;

export interface TextProps extends Omit<NativeTextProps, 'style'>, LayoutStyle {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits one width, for columns of amounts and for countdowns. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  flex,
  flexShrink,
  textAlign,
  textDecorationLine,
  opacity,
  ...props
}: Readonly<TextProps>) {
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAXIMUM_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: useColors()[color], flex, flexShrink, textAlign, textDecorationLine, opacity },
        isTabular && { fontVariant: ['tabular-nums'] },
      ]}
      {...props}
    />
  );
}
