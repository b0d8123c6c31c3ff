import { useTranslation } from 'react-i18next';

import type { AdminEvent } from '@/api/schema';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { formatCount } from '@/utils/money';
import { formatTime } from '@/utils/time';
import { formatZoneCity } from '@/utils/timeZones';

import { getEventBadge } from './getEventBadge';

export function EventSalesCard({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const { event, ticketTypes } = adminEvent;
  const soldCount = ticketTypes.reduce((sum, { sold }) => sum + sold, 0);
  const stockCount = ticketTypes.reduce((sum, { stock }) => sum + stock, 0);
  return (
    <Card gap="$md">
      <XStack flexWrap="wrap" alignItems="flex-start" justifyContent="space-between" gap="$sm">
        <YStack accessible>
          <Text variant="caption" color="muted">
            {t('adminContent.hub.sales')}
          </Text>
          <XStack alignItems="baseline" gap="$sm">
            <Text variant="largeFigure" isTabular>
              {formatCount(soldCount)}
            </Text>
            <Text color="muted">
              {t('adminContent.hub.ofStock', { stock: formatCount(stockCount) })}
            </Text>
          </XStack>
        </YStack>
        <Badge {...getEventBadge(t, event, nowMs)} />
      </XStack>
      <ProgressBar label={t('adminContent.hub.sales')} fraction={soldCount / stockCount} />
      <Text variant="caption" color="muted">
        {t('adminContent.hub.times', {
          doors: formatTime(event.doorsAt, event.timeZone),
          end: formatTime(event.endsAt, event.timeZone),
          city: formatZoneCity(event.timeZone),
        })}
      </Text>
    </Card>
  );
}
