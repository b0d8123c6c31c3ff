import { BrandGradient } from './Brand';
import { YStack } from './Stack';
import { Text } from './Text';

/** A person's initials on the brand's gradient. */
export function Avatar({ name, size = 56 }: Readonly<{ name: string; size?: number }>) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      overflow="hidden"
    >
      <BrandGradient />
      <Text
        variant={size < 48 ? 'captionStrong' : 'heading'}
        color="onPrimary"
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </YStack>
  );
}
