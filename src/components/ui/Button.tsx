import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { XStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const colorsByVariant = {
  primary: { fill: '$primary', content: 'onPrimary' },
  secondary: { fill: '$raised', content: 'text' },
  /** The text colour as a fill: white on artwork and in the dark theme. */
  contrast: { fill: '$text', content: 'background' },
  /** On a status colour. */
  onFill: { fill: '$onFill', content: 'text' },
  destructive: { fill: '$errorTonal', content: 'error' },
  plain: { fill: 'transparent', content: 'accent' },
} as const satisfies Record<string, { fill: string; content: ColorName }>;

const metricsBySize = {
  small: { height: 36, padding: 14, textVariant: 'captionStrong', iconSize: 16 },
  medium: { height: 44, padding: 18, textVariant: 'bodyStrong', iconSize: 18 },
  large: { height: 52, padding: 22, textVariant: 'button', iconSize: 20 },
  staff: { height: 64, padding: 22, textVariant: 'button', iconSize: 24 },
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when it needs context, as in a list. */
  accessibleLabel?: string;
  variant?: keyof typeof colorsByVariant;
  size?: keyof typeof metricsBySize;
  icon?: IconName;
  flex?: number;
  isDisabled?: boolean;
  /** Shows a spinner at the same size, and blocks a second tap. */
  isLoading?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibleLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  flex,
  isDisabled,
  isLoading,
  onPress,
}: Readonly<ButtonProps>) {
  const { fill, content } = colorsByVariant[variant];
  const { height, padding, textVariant, iconSize } = metricsBySize[size];
  const colors = useColors();
  return (
    <Touchable
      role="button"
      label={accessibleLabel}
      isDisabled={isDisabled}
      isBusy={isLoading}
      onPress={onPress}
      hitSlop={Math.max(0, (MINIMUM_TARGET_SIZE - height) / 2)}
      flex={flex}
      minHeight={height}
      paddingHorizontal={padding}
      paddingVertical="$xs"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor={fill}
      opacity={isDisabled ? 0.45 : 1}
    >
      <XStack alignItems="center" justifyContent="center" gap={6} opacity={isLoading ? 0 : 1}>
        {icon && <Icon name={icon} size={iconSize} color={content} />}
        <Text variant={textVariant} color={content} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </XStack>
      {isLoading && <ActivityIndicator style={StyleSheet.absoluteFill} color={colors[content]} />}
    </Touchable>
  );
}
