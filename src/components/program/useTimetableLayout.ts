import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/metrics';
import { HOUR_MS } from '@/utils/time';
import type { Timetable } from '@/utils/timetable';

export const BLOCK_GAP = spacing.xs;

const AXIS_WIDTH = 52;
const HEADER_HEIGHT = 34;
const DEFAULT_HOUR_HEIGHT = 82;
const MAXIMUM_HOUR_HEIGHT = 300;
/** Fits a name and a time, and is large enough to tap. */
const MINIMUM_SLOT_HEIGHT = 56;
const MINIMUM_COLUMN_WIDTH = 108;
/** The cut-off third column shows that the floors scroll sideways. */
const MAXIMUM_VISIBLE_COLUMN_COUNT = 2.2;

export type TimetableLayout = ReturnType<typeof useTimetableLayout>;

/** Returns the timetable's dimensions in dp. They grow with the font scale, and for short sets. */
export function useTimetableLayout({ startMs, floors, shortestSlotMs }: Timetable) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const axisWidth = AXIS_WIDTH * scale;
  const headerHeight = HEADER_HEIGHT * scale;
  const requiredHourHeight = (MINIMUM_SLOT_HEIGHT * HOUR_MS) / shortestSlotMs;
  const hourHeight =
    scale * Math.min(MAXIMUM_HOUR_HEIGHT, Math.max(DEFAULT_HOUR_HEIGHT, requiredHourHeight));
  const availableWidth = width - 2 * spacing.lg - axisWidth;
  const columnWidth = Math.max(
    availableWidth / Math.min(floors.length, MAXIMUM_VISIBLE_COLUMN_COUNT),
    Math.min(availableWidth, MINIMUM_COLUMN_WIDTH * scale),
  );
  return {
    scale,
    axisWidth,
    columnWidth,
    /** Returns the distance of `timeMs` from the top of the timetable. */
    getOffset: (timeMs: number) => headerHeight + ((timeMs - startMs) / HOUR_MS) * hourHeight,
  };
}
