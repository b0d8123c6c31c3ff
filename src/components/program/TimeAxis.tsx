import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/utils/time';
import type { HourMark } from '@/utils/timetable';

import type { TimetableLayout } from './useTimetableLayout';

const LABEL_HEIGHT = 18;
const NOW_LABEL_HEIGHT = 24;

interface HourLineProps {
  mark: HourMark;
  /** The position of the now line, whose label replaces an hour's label that it would cover. */
  nowOffset: number | undefined;
  layout: TimetableLayout;
}

/** Hidden from screen readers, because each set's label states its times. */
export function HourLine({ mark, nowOffset, layout }: Readonly<HourLineProps>) {
  const offset = layout.getOffset(mark.timeMs);
  const isCovered =
    nowOffset !== undefined && Math.abs(nowOffset - offset) < NOW_LABEL_HEIGHT * layout.scale;
  return (
    <YStack aria-hidden position="absolute" top={offset} left={0} right={0} pointerEvents="none">
      <YStack height={1} marginLeft={layout.axisWidth} backgroundColor="$divider" />
      {!isCovered && (
        <YStack position="absolute" top={(-LABEL_HEIGHT * layout.scale) / 2}>
          <Text
            variant={mark.dayLabel ? 'captionStrong' : 'caption'}
            color={mark.dayLabel ? 'text' : 'muted'}
          >
            {mark.label}
          </Text>
          {mark.dayLabel ? (
            <Text variant="overline" color="accent">
              {mark.dayLabel}
            </Text>
          ) : null}
        </YStack>
      )}
    </YStack>
  );
}

export function NowLine({
  nowMs,
  timeZone,
  layout,
}: Readonly<{ nowMs: number; timeZone: string; layout: TimetableLayout }>) {
  const height = NOW_LABEL_HEIGHT * layout.scale;
  return (
    <XStack
      aria-hidden
      position="absolute"
      top={layout.getOffset(nowMs) - height / 2}
      left={-6}
      right={0}
      height={height}
      alignItems="center"
      pointerEvents="none"
    >
      <YStack
        height={height}
        justifyContent="center"
        paddingHorizontal={6}
        borderRadius="$full"
        backgroundColor="$accent"
      >
        <Text variant="captionStrong" color="onFill">
          {formatTime(nowMs, timeZone)}
        </Text>
      </YStack>
      {/* The line crosses the playing sets, which are dark in both themes. */}
      <Theme name="dark">
        <YStack flex={1} height={2} backgroundColor="$accent" opacity={0.8} />
      </Theme>
    </XStack>
  );
}
