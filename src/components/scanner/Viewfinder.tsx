import Svg, { Path } from 'react-native-svg';

import { YStack } from '@/components/ui/Stack';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

const CORNERS_PATH =
  'M2 26V16Q2 2 16 2H26 M74 2H84Q98 2 98 16V26 M98 74V84Q98 98 84 98H74 M26 98H16Q2 98 2 84V74';

/** Four corners, centred in the space that the header and the panel leave. */
export function Viewfinder({ color }: Readonly<{ color: ColorName }>) {
  return (
    <YStack flex={1} justifyContent="center" paddingTop="$xs" paddingBottom="$lg">
      <YStack flex={1} maxHeight={240}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={FILL_STYLE}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={useColors()[color]}
            strokeWidth={4}
            strokeLinecap="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </YStack>
    </YStack>
  );
}

const FILL_STYLE = { position: 'absolute' } as const;
