import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Slot } from '@/api/schema';
import { DjPhoto } from '@/components/djs/DjPhoto';
import { TintedBackdrop } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime, formatTimeRange } from '@/utils/time';
import type { SlotState } from '@/utils/timetable';

import { BLOCK_GAP, type TimetableLayout } from './useTimetableLayout';

const PHOTO_MINIMUM_HEIGHT = 112;
const TWO_LINE_NAME_MINIMUM_HEIGHT = 136;
const BADGE_MINIMUM_WIDTH = 136;

interface SlotBlockProps {
  slot: Slot;
  state: SlotState;
  timeZone: string;
  layout: TimetableLayout;
}

export function SlotBlock({ slot, state, timeZone, layout }: Readonly<SlotBlockProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dj, floor, startsAt, endsAt } = slot;
  const top = layout.getOffset(Date.parse(startsAt));
  const height = layout.getOffset(Date.parse(endsAt)) - top - BLOCK_GAP;
  const isPlaying = state === 'playing';
  const hasPhoto = height >= PHOTO_MINIMUM_HEIGHT * layout.scale;
  const hasBadge = hasPhoto && layout.columnWidth >= BADGE_MINIMUM_WIDTH * layout.scale;
  const description = t('club.program.set', {
    name: dj.name,
    floor,
    start: formatTime(startsAt, timeZone),
    end: formatTime(endsAt, timeZone),
  });

  const playingMark = hasBadge ? (
    <Badge label={t('club.program.playing')} tone="contrast" />
  ) : (
    <Icon name="graphic-eq" size={16} />
  );
  const content = (
    <YStack
      flex={1}
      paddingHorizontal={10}
      {...(hasPhoto ? { paddingTop: 10 } : { justifyContent: 'center' })}
    >
      {hasPhoto && (
        <XStack alignItems="flex-start" justifyContent="space-between" marginBottom="$sm">
          <DjPhoto dj={dj} size={44} />
          {isPlaying && playingMark}
        </XStack>
      )}
      <XStack alignItems="center" gap="$xs">
        {isPlaying && !hasPhoto && playingMark}
        <Text
          variant="amount"
          color={state === 'finished' ? 'muted' : 'text'}
          numberOfLines={height >= TWO_LINE_NAME_MINIMUM_HEIGHT * layout.scale ? 2 : 1}
          flex={1}
        >
          {dj.name}
        </Text>
      </XStack>
      <Text variant="caption" color={isPlaying ? 'text' : 'muted'} numberOfLines={1}>
        {formatTimeRange(startsAt, endsAt, timeZone)}
      </Text>
    </YStack>
  );

  return (
    <Touchable
      role="button"
      label={state === 'upcoming' ? description : `${description}, ${t(`club.program.${state}`)}`}
      onPress={() => navigation.navigate('DjProfile', { djId: dj.id })}
      position="absolute"
      top={top + BLOCK_GAP / 2}
      left={BLOCK_GAP}
      right={0}
      height={height}
      borderRadius="$tile"
      backgroundColor={state === 'finished' ? '$surface' : '$raised'}
      overflow="hidden"
    >
      {isPlaying ? (
        <Theme name="dark">
          <TintedBackdrop image={dj.photo} />
          {content}
        </Theme>
      ) : (
        content
      )}
    </Touchable>
  );
}
