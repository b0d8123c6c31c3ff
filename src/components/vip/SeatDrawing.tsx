import Svg, { Circle } from 'react-native-svg';

import { YStack } from '@/components/ui/Stack';
import { useColors } from '@/theme/useColors';

const SIZE = 48;
const CENTER = SIZE / 2;
const ORBIT_RADIUS = 19;
/** More seats than this would overlap, so a larger area is drawn to scale. */
const MAXIMUM_SEAT_COUNT = 16;

interface SeatDrawingProps {
  capacity: number;
  /** Set for the selected area, whose table and taken seats are highlighted. */
  partySize?: number;
}

/** A table from above, with its seats around it. */
export function SeatDrawing({ capacity, partySize }: Readonly<SeatDrawingProps>) {
  const colors = useColors();
  const seatCount = Math.min(capacity, MAXIMUM_SEAT_COUNT);
  const takenSeatCount = Math.ceil(((partySize ?? 0) * seatCount) / capacity);
  const isSelected = partySize !== undefined;
  return (
    <YStack aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={11}
          fill={isSelected ? colors.primary : colors.inputBorder}
          opacity={isSelected ? 1 : 0.35}
        />
        {Array.from({ length: seatCount }, (_, index) => {
          const angle = (2 * Math.PI * index) / seatCount;
          return (
            <Circle
              key={index}
              cx={CENTER + ORBIT_RADIUS * Math.sin(angle)}
              cy={CENTER - ORBIT_RADIUS * Math.cos(angle)}
              r={Math.min(4.5, 44 / seatCount)}
              fill={index < takenSeatCount ? colors.text : colors.inputBorder}
            />
          );
        })}
      </Svg>
    </YStack>
  );
}
