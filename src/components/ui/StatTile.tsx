import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from './Card';
import { XStack } from './Stack';
import { Text } from './Text';

/** At the default font scale, a short value fits two to a row at 320 dp, and a long one at 360 dp. */
const MINIMUM_WIDTHS = { shortValue: 136, longValue: 160 };
const SHORT_VALUE_LENGTH = '€999.99'.length;

/** The value's text stops growing at this scale. */
const MAXIMUM_WIDTH_SCALE = 1.5;

interface StatTileProps {
  label: string;
  value: string;
  /** Muted text after the value, such as "of 680". */
  suffix?: string;
}

export function StatTile({ label, value, suffix }: Readonly<StatTileProps>) {
  const { fontScale } = useWindowDimensions();
  const minimumWidth =
    MINIMUM_WIDTHS[value.length > SHORT_VALUE_LENGTH ? 'longValue' : 'shortValue'];
  return (
    <Card
      accessible
      aria-label={[label, value, suffix].filter(Boolean).join(' ')}
      flexGrow={1}
      flexBasis="45%"
      minWidth={minimumWidth * Math.min(fontScale, MAXIMUM_WIDTH_SCALE)}
      gap={2}
      paddingVertical={14}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <XStack alignItems="baseline" gap={6}>
        <Text variant="cardTitle" isTabular numberOfLines={1} adjustsFontSizeToFit flexShrink={1}>
          {value}
        </Text>
        {suffix ? (
          <Text variant="caption" color="muted">
            {suffix}
          </Text>
        ) : null}
      </XStack>
    </Card>
  );
}

/** Two tiles a row, or one where the screen is narrow or the text is large. */
export function StatGrid({ children }: Readonly<{ children: ReactNode }>) {
  return (
    <XStack flexWrap="wrap" gap="$sm">
      {children}
    </XStack>
  );
}
