import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { YStack } from './Stack';

const NOTCH_SIZE = 20;
const NOTCH_OFFSET = -NOTCH_SIZE / 2;
const LINE_BOX_SIZE = 8;

interface PerforationProps {
  direction?: 'horizontal' | 'vertical';
  /** `holes` bite into artwork in the colour of the ticket's other half; `dashes` cross one surface. */
  pattern?: 'holes' | 'dashes';
  color?: ColorName;
  /** The colour behind the ticket. Pass the screen's when the ticket has a theme of its own. */
  notchColor?: string;
}

/** The tear line between two halves of a ticket. It takes no space, and its parent clips the notches. */
export function Perforation({
  direction = 'horizontal',
  pattern = 'holes',
  color = 'surface',
  notchColor,
}: Readonly<PerforationProps>) {
  const colors = useColors();
  const isHorizontal = direction === 'horizontal';
  const center = LINE_BOX_SIZE / 2;
  const notchProps = {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: '$full',
    style: { backgroundColor: notchColor ?? colors.background },
  } as const;
  const lineBox = isHorizontal
    ? { left: 0, right: 0, top: -center, height: LINE_BOX_SIZE }
    : { top: 0, bottom: 0, left: -center, width: LINE_BOX_SIZE };
  const lineEnds = isHorizontal
    ? { x1: 0, x2: '100%', y1: center, y2: center }
    : { y1: 0, y2: '100%', x1: center, x2: center };
  const stroke =
    pattern === 'holes'
      ? { strokeWidth: 6, strokeDasharray: '0.01 12' }
      : { strokeWidth: 1.5, strokeDasharray: '6 7' };
  return (
    <YStack aria-hidden alignSelf="stretch" zIndex={1} pointerEvents="none">
      <YStack position="absolute" {...lineBox}>
        <Svg width="100%" height="100%">
          <Line {...lineEnds} {...stroke} stroke={colors[color]} strokeLinecap="round" />
        </Svg>
      </YStack>
      <YStack {...notchProps} top={NOTCH_OFFSET} left={NOTCH_OFFSET} />
      <YStack {...notchProps} bottom={NOTCH_OFFSET} right={NOTCH_OFFSET} />
    </YStack>
  );
}
