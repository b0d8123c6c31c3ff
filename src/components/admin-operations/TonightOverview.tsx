import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AdminOverview, ReportEvent } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { XStack } from '@/components/ui/Stack';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Touchable } from '@/components/ui/Touchable';
import { useVenues } from '@/hooks/useVenues';
import { formatCents, formatCount } from '@/utils/money';

import { NextEvent } from './NextEvent';
import { SetupCard } from './SetupCard';

export function TonightOverview({ overview }: Readonly<{ overview: AdminOverview }>) {
  const { t } = useTranslation();
  const venues = useVenues();
  if (venues.data?.length === 0) return <SetupCard step="venue" />;
  return (
    <>
      {overview.events.length === 0 && <NextEvent />}
      {overview.events.map((figures) => (
        <TonightEvent key={figures.event.id} figures={figures} />
      ))}
      <StatGrid>
        <StatTile
          label={t('adminOperations.home.cashlessSales')}
          value={formatCents(overview.cashlessSalesCents)}
        />
        <StatTile
          label={t('adminOperations.home.topups')}
          value={formatCents(overview.topupCents)}
        />
      </StatGrid>
    </>
  );
}

function TonightEvent({ figures }: Readonly<{ figures: ReportEvent }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, attendance, soldCount, stockCount } = figures;
  const subtitle = t('adminOperations.home.eventFigures', {
    sold: formatCount(soldCount),
    stock: formatCount(stockCount),
    admitted: formatCount(attendance.admittedCount),
  });
  return (
    <Touchable
      role="button"
      label={[t('common.tonight'), event.title, subtitle].join(', ')}
      onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
    >
      <EventBanner event={event} subtitle={subtitle} flyerWidth={64} />
    </Touchable>
  );
}

export function TonightOverviewSkeleton() {
  return (
    <>
      <Skeleton height={104} />
      <XStack gap="$sm">
        <Skeleton flex={1} height={78} />
        <Skeleton flex={1} height={78} />
      </XStack>
    </>
  );
}
