import { YStack } from './Stack';
import { Text } from './Text';

const colorsByTone = {
  neutral: { fill: '$raised', content: 'muted' },
  accent: { fill: '$accentTonal', content: 'accent' },
  success: { fill: '$successTonal', content: 'success' },
  warning: { fill: '$warningTonal', content: 'warning' },
  error: { fill: '$errorTonal', content: 'error' },
  contrast: { fill: '$text', content: 'background' },
  /** On artwork. */
  solid: { fill: '$background', content: 'text' },
} as const;

export type BadgeTone = keyof typeof colorsByTone;

export function Badge({ label, tone = 'neutral' }: Readonly<{ label: string; tone?: BadgeTone }>) {
  const { fill, content } = colorsByTone[tone];
  return (
    <YStack backgroundColor={fill} borderRadius="$full" paddingHorizontal={10} paddingVertical={3}>
      <Text variant="captionStrong" color={content} numberOfLines={1}>
        {label}
      </Text>
    </YStack>
  );
}
