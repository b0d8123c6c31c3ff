import { Children, Fragment, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { XStack, YStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INLINE_VALUE_MAXIMUM_FONT_SCALE = 1.3;

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 54,
  paddingVertical: '$md',
} as const;

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A plain accent icon. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end. Use `trailing` for anything else. */
  value?: string;
  trailing?: ReactNode;
  /** Replaces the title, subtitle and value for screen readers. */
  accessibleLabel?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon,
  leading,
  value,
  trailing,
  accessibleLabel,
  onPress,
  hasChevron = Boolean(onPress),
  isDisabled,
}: Readonly<ListRowProps>) {
  const isValueBelow = useWindowDimensions().fontScale > INLINE_VALUE_MAXIMUM_FONT_SCALE;
  const valueText = value ? (
    <Text variant="caption" color="muted">
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <Icon name={icon} color="accent" /> : leading}
      <YStack flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {isValueBelow && valueText}
      </YStack>
      {!isValueBelow && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  if (!onPress) return <XStack {...ROW_LAYOUT}>{content}</XStack>;
  const label = accessibleLabel ?? [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable
      {...ROW_LAYOUT}
      label={label}
      isDisabled={isDisabled}
      opacity={isDisabled ? 0.45 : 1}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

/** A card of a few rows with dividers between them. A long list uses ScreenList with `isGrouped`. */
export function ListGroup({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <Card paddingVertical={0}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A label with its value, as on a receipt. A value that does not fit beside the label goes below it. */
export function DetailRow({
  label,
  value,
  valueColor,
}: Readonly<{ label: string; value: string; valueColor?: ColorName }>) {
  return (
    <XStack
      accessible
      flexWrap="wrap"
      alignContent="center"
      columnGap="$md"
      minHeight={48}
      paddingVertical="$md"
    >
      <Text color="muted" flexShrink={1}>
        {label}
      </Text>
      <YStack flexGrow={1} flexShrink={1}>
        <Text variant="bodyStrong" color={valueColor} textAlign="right">
          {value}
        </Text>
      </YStack>
    </XStack>
  );
}
