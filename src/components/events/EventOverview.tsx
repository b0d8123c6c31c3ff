import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { HeroTitle } from '@/components/club/HeroTitle';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDoorsTime } from '@/utils/event';
import { formatDay, formatTimeRange } from '@/utils/time';

export function EventOverview({
  event,
  dressCode,
}: Readonly<{ event: EventSummary; dressCode: string | undefined }>) {
  const { t } = useTranslation();
  const { startsAt, endsAt, timeZone } = event;
  return (
    <YStack gap="$md">
      <YStack gap="$xs">
        <HeroTitle title={event.title} />
        <Text variant="bodyStrong" color="accent">
          {`${formatDay(startsAt, timeZone)}, ${formatTimeRange(startsAt, endsAt, timeZone)}`}
        </Text>
      </YStack>
      <XStack flexWrap="wrap" columnGap="$xxl" rowGap="$sm">
        <LabelledValue label={t('events.detail.venue')} value={event.venueName} />
        <LabelledValue label={t('events.detail.doors')} value={formatDoorsTime(event)} />
        {dressCode ? (
          <LabelledValue label={t('events.detail.dressCode')} value={dressCode} />
        ) : null}
      </XStack>
    </YStack>
  );
}

function LabelledValue({ label, value }: Readonly<{ label: string; value: string }>) {
  return (
    <YStack accessible flexGrow={1} maxWidth="100%">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </YStack>
  );
}
