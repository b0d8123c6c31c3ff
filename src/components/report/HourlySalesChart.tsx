import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ReportHour } from '@/api/schema';
import { Divider } from '@/components/ui/Card';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/metrics';
import { formatCents } from '@/utils/money';
import { layOutBars } from '@/utils/nightReport';
import { formatTime } from '@/utils/time';

const PLOT_HEIGHT = 146;
const MAXIMUM_BAR_WIDTH = 48;
const AXIS_LABEL_WIDTH = 24;
const VALUE_LABEL_WIDTH = 84;
/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = 4 * spacing.lg;

interface HourlySalesChartProps {
  hours: readonly ReportHour[];
  timeZone: string;
}

/** Shows the amount of the peak hour until another bar is tapped. Each bar reads out its own. */
export function HourlySalesChart({ hours, timeZone }: Readonly<HourlySalesChartProps>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [tappedStartsAt, setTappedStartsAt] = useState<string>();

  const values = hours.map(({ netCents }) => netCents);
  const { baselineOffset, bars } = layOutBars(values, PLOT_HEIGHT);
  const tappedIndex = hours.findIndex(({ startsAt }) => startsAt === tappedStartsAt);
  const selectedIndex = tappedIndex >= 0 ? tappedIndex : values.indexOf(Math.max(...values));
  const plotWidth = width - HORIZONTAL_INSET;
  const columnWidth = plotWidth / hours.length;
  const labelWidth = AXIS_LABEL_WIDTH * fontScale;
  const labelStep = Math.ceil(labelWidth / columnWidth);
  const valueWidth = VALUE_LABEL_WIDTH * fontScale;
  const centeredOffset = (selectedIndex + 0.5) * columnWidth - valueWidth / 2;
  const valueOffset = Math.max(0, Math.min(centeredOffset, plotWidth - valueWidth));

  return (
    <YStack gap="$xs">
      <YStack aria-hidden width={valueWidth} marginLeft={valueOffset} alignItems="center">
        <Text variant="captionStrong" isTabular>
          {formatCents(values[selectedIndex] ?? 0)}
        </Text>
      </YStack>
      <XStack role="radiogroup" aria-label={t('report.chartLabel')} position="relative">
        {baselineOffset < PLOT_HEIGHT && (
          <Divider position="absolute" top={baselineOffset} left={0} right={0} />
        )}
        {hours.map(({ startsAt, netCents }, index) => {
          const isSelected = index === selectedIndex;
          const time = formatTime(startsAt, timeZone);
          return (
            <Touchable
              key={startsAt}
              role="radio"
              label={t('report.hourValue', { time, amount: formatCents(netCents) })}
              isChecked={isSelected}
              onPress={() => setTappedStartsAt(startsAt)}
              flex={1}
              minWidth={0}
              alignItems="center"
              gap={6}
            >
              <Bar {...bars[index]!} isNegative={netCents < 0} isSelected={isSelected} />
              {(index - selectedIndex) % labelStep === 0 && (
                <YStack width={labelWidth} alignItems="center">
                  <Text
                    variant={isSelected ? 'captionStrong' : 'caption'}
                    color={isSelected ? 'text' : 'muted'}
                  >
                    {time.slice(0, 2)}
                  </Text>
                </YStack>
              )}
            </Touchable>
          );
        })}
      </XStack>
    </YStack>
  );
}

interface BarProps {
  offset: number;
  height: number;
  isNegative: boolean;
  isSelected: boolean;
}

function Bar({ offset, height, isNegative, isSelected }: Readonly<BarProps>) {
  const fill = isNegative ? '$chartSecondary' : '$primary';
  const [topRadius, bottomRadius] = isNegative ? [2, 8] : [8, 2];
  return (
    <YStack width="82%" maxWidth={MAXIMUM_BAR_WIDTH} height={PLOT_HEIGHT}>
      <YStack
        marginTop={offset}
        height={height}
        borderTopLeftRadius={topRadius}
        borderTopRightRadius={topRadius}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
        backgroundColor={isSelected ? '$text' : fill}
      />
    </YStack>
  );
}
