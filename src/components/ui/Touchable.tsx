import { useStyle, type StackStyleBase, type WithThemeValues } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.985 }] };

export interface TouchableProps extends WithThemeValues<StackStyleBase> {
  /** What a screen reader announces. It replaces the text inside. */
  label: string;
  role?: PressableProps['role'];
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For the roles radio, switch and checkbox. */
  isChecked?: boolean;
  /** For the role tab. */
  isSelected?: boolean;
  isExpanded?: boolean;
  hitSlop?: number;
  onPress: () => void;
  children?: ReactNode;
}

/** The base of everything that can be tapped. It takes a stack's style props. */
export function Touchable({
  label,
  role = 'button',
  isDisabled,
  isBusy,
  isChecked,
  isSelected,
  isExpanded,
  hitSlop,
  onPress,
  children,
  ...styleProps
}: Readonly<TouchableProps>) {
  const style = useStyle(styleProps, { resolveValues: 'value' }) as ViewStyle;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled || isBusy}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  );
}
