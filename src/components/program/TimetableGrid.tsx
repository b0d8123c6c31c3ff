import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { EventDetail } from '@/api/schema';
import { Notice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { spacing } from '@/theme/metrics';
import { createTimetable, getSlotState } from '@/utils/timetable';

import { SlotBlock } from './SlotBlock';
import { HourLine, NowLine } from './TimeAxis';
import { BLOCK_GAP, useTimetableLayout } from './useTimetableLayout';

/** One column per floor beside a fixed time axis. The event must have a slot. */
export function TimetableGrid({ detail: { event, slots } }: Readonly<{ detail: EventDetail }>) {
  const { t } = useTranslation();
  const { timeZone } = event;
  const nowMs = useServerTime();
  const timetable = useMemo(() => createTimetable(slots, timeZone), [slots, timeZone]);
  const layout = useTimetableLayout(timetable);
  const isCancelled = event.status === 'cancelled';
  const isRunning = !isCancelled && timetable.startMs <= nowMs && nowMs < timetable.endMs;
  const nowOffset = isRunning ? layout.getOffset(nowMs) : undefined;
  return (
    <>
      {timetable.hasClockChange && <Notice text={t('club.program.clockChange')} />}
      <YStack marginTop="$xs" marginBottom="$lg" marginRight={-spacing.lg}>
        {timetable.hourMarks.map((mark) => (
          <HourLine key={mark.timeMs} mark={mark} nowOffset={nowOffset} layout={layout} />
        ))}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={{ marginLeft: layout.axisWidth }}
          contentContainerStyle={{ paddingRight: spacing.lg }}
        >
          {timetable.floors.map((floor) => (
            <YStack
              key={floor.name}
              width={layout.columnWidth}
              height={layout.getOffset(timetable.endMs)}
              paddingLeft={BLOCK_GAP}
            >
              <Text role="heading" variant="amount" numberOfLines={1}>
                {floor.name}
              </Text>
              {floor.slots.map((slot) => (
                <SlotBlock
                  key={slot.id}
                  slot={slot}
                  state={isCancelled ? 'upcoming' : getSlotState(slot, nowMs)}
                  timeZone={timeZone}
                  layout={layout}
                />
              ))}
            </YStack>
          ))}
        </ScrollView>
        {isRunning && <NowLine nowMs={nowMs} timeZone={timeZone} layout={layout} />}
      </YStack>
    </>
  );
}
