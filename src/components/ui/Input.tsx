import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing } from '@/theme/metrics';
import { textVariants, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colours, without a frame. */
export function Input({ variant = 'body', style, ...props }: Readonly<InputProps>) {
  const colors = useColors();
  // A line height would push a single line off centre on iOS.
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { fontFamily, fontSize, color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  multiline: { minHeight: 112, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
