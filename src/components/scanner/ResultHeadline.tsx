import { useWindowDimensions } from 'react-native';

import { IconCircle, type IconName } from '@/components/ui/Icon';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

const VARIANTS = ['scanResultLarge', 'scanResult', 'hero', 'tabTitle'] as const;
const NARROW_LETTERS = 'Ifilrt';
const NARROW_LETTER_EMS = 0.45;
const WIDE_LETTER_EMS = 0.8;
const ICON_SIZE = 72;
const LARGE_ICON_SIZE = 96;

const estimateWidthEms = (word: string): number =>
  Array.from(word).reduce(
    (ems, letter) => ems + (NARROW_LETTERS.includes(letter) ? NARROW_LETTER_EMS : WIDE_LETTER_EMS),
    0,
  );

/** Returns the largest variant at which no word of `text` breaks. The largest of all is for one word. */
function selectVariant(text: string, availableWidth: number) {
  const words = text.split(' ');
  const widthEms = Math.max(...words.map(estimateWidthEms));
  const variant = VARIANTS.slice(words.length > 1 ? 1 : 0).find(
    (name) => widthEms * textVariants[name].fontSize <= availableWidth,
  );
  return variant ?? 'screenTitle';
}

interface ResultHeadlineProps {
  text: string;
  icon: IconName;
  iconColor: ColorName;
}

export function ResultHeadline({ text, icon, iconColor }: Readonly<ResultHeadlineProps>) {
  const { width } = useWindowDimensions();
  const variant = selectVariant(text, width - 2 * spacing.xl - spacing.sm - ICON_SIZE);
  return (
    <XStack alignItems="center" gap="$sm" paddingTop="$sm">
      <Text role="heading" variant={variant} color="onFill" flex={1} allowFontScaling={false}>
        {text}
      </Text>
      <IconCircle
        name={icon}
        size={variant === 'scanResultLarge' ? LARGE_ICON_SIZE : ICON_SIZE}
        color={iconColor}
        fill="onFill"
      />
    </XStack>
  );
}
