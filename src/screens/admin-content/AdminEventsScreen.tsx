import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventPeriod } from '@/api/schema';
import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { getEventBadge } from '@/components/admin-content/getEventBadge';
import { FlyerThumbnail } from '@/components/events/EventBanner';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminEvents } from '@/hooks/useAdminContent';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils/money';
import { formatDay, formatTime } from '@/utils/time';

const PERIODS = ['upcoming', 'past'] as const;

export function AdminEventsScreen({ navigation }: Readonly<ScreenProps<'AdminEvents'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const events = useAdminEvents(period, debouncedSearch);

  function getEmptyTexts() {
    if (debouncedSearch)
      return {
        title: t('adminContent.event.noMatches'),
        message: t('adminContent.event.noMatchesMessage'),
      };
    if (period === 'past')
      return {
        title: t('adminContent.event.noPastEvents'),
        message: t('adminContent.event.noPastEventsMessage'),
      };
    return undefined;
  }

  return (
    <EntityList
      entityName="event"
      icon="event"
      query={events}
      items={events.data?.map((item) => ({ ...item, id: item.event.id }))}
      emptyTexts={getEmptyTexts()}
      skeleton={<SkeletonList height={96} />}
      onAdd={() => navigation.navigate('EventEditor')}
      header={
        <>
          <SearchField label={t('adminContent.event.search')} value={search} onChange={setSearch} />
          <SegmentedControl
            options={PERIODS.map((value) => ({
              value,
              label: t(`adminContent.event.periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      renderItem={({ event, sold, stock }) => (
        <EntityRow
          leading={<FlyerThumbnail event={event} width={60} />}
          overline={`${formatDay(event.startsAt, event.timeZone)} · ${formatTime(event.startsAt, event.timeZone)}`}
          title={event.title}
          details={[
            event.venueName,
            stock > 0
              ? t('adminContent.event.soldOfStock', {
                  sold: formatCount(sold),
                  stock: formatCount(stock),
                })
              : t('adminContent.event.noTickets'),
          ]}
          badge={event.status !== 'published' && getEventBadge(t, event, nowMs)}
          onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
        />
      )}
    />
  );
}
