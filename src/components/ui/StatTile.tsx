import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from './Card';
import { XStack } from './Stack';
import { Text } from './Text';

/** Fits a five-digit amount in euros at the default font scale. */
const MINIMUM_TILE_WIDTH = 160;

interface StatTileProps {
  label: string;
  value: string;
  /** Muted text after the value, such as "of 680". */
  suffix?: string;
}

export function StatTile({ label, value, suffix }: Readonly<StatTileProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      accessible
      aria-label={[label, value, suffix].filter(Boolean).join(' ')}
      flexGrow={1}
      flexBasis={MINIMUM_TILE_WIDTH * fontScale}
      flexShrink={1}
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
