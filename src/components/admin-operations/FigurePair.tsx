import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { formatCents } from '@/utils/money';

interface Figure {
  label: string;
  amountCents: number;
  color?: ColorName;
}

/** Two labelled amounts side by side, inside a card. */
export function FigurePair({ figures }: Readonly<{ figures: readonly [Figure, Figure] }>) {
  return (
    <XStack gap="$md">
      {figures.map(({ label, amountCents, color }) => (
        <YStack key={label} accessible flex={1}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="heading" color={color} isTabular>
            {formatCents(amountCents)}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
