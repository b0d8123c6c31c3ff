import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';

const stylesByAppearance = {
  hidden: { fill: 'scrim', color: 'text' },
  winning: { fill: 'coinFace', color: 'onFill' },
} as const satisfies Record<string, { fill: ColorName; color: ColorName }>;

interface DigitTilesProps {
  value: string;
  appearance: keyof typeof stylesByAppearance;
}

/** A code's characters as decorative tiles on artwork. */
export function DigitTiles({ value, appearance }: Readonly<DigitTilesProps>) {
  const { fill, color } = stylesByAppearance[appearance];
  return (
    <XStack aria-hidden gap="$sm">
      {Array.from(value, (character, index) => (
        <YStack
          key={index}
          width={48}
          height={56}
          alignItems="center"
          justifyContent="center"
          borderRadius="$thumbnail"
          backgroundColor={`$${fill}`}
        >
          <Text variant="cardTitle" color={color}>
            {character}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
