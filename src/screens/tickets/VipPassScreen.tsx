import { useTranslation } from 'react-i18next';

import type { VipBooking } from '@/api/schema';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EntryPass, EntryPassSkeleton } from '@/components/tickets/EntryPass';
import { Button } from '@/components/ui/Button';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useVipBooking } from '@/hooks/useVipBooking';
import type { ScreenProps } from '@/navigation/types';
import { getEntryState } from '@/utils/entries';
import { formatDoorsTime } from '@/utils/event';
import { formatCents } from '@/utils/money';

export function VipPassScreen({ route, navigation }: Readonly<ScreenProps<'VipPass'>>) {
  const { t } = useTranslation();
  const query = useVipBooking(route.params.bookingId);
  const nowMs = useServerTime();
  const state = query.data && getEntryState(query.data, nowMs);

  const listDetails = ({ areaName, partySize, event }: VipBooking) => [
    { label: t('tickets.details.area'), value: areaName },
    { label: t('tickets.details.party'), value: t('common.guests', { count: partySize }) },
    { label: t('tickets.details.doors'), value: formatDoorsTime(event) },
  ];

  return (
    <StackScreen title={t('tickets.vipPass')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<EntryPassSkeleton />}>
          {(booking) => (
            <>
              <EntryPass entry={booking} details={listDetails(booking)} />
              {(state === 'active' || state === 'checkedIn') && (
                <ListGroup>
                  <DetailRow
                    label={t('tickets.details.remainingSpend')}
                    value={formatCents(booking.remainingMinSpendCents)}
                  />
                </ListGroup>
              )}
              {state === 'active' && (
                <Text variant="caption" color="muted" textAlign="center">
                  {t('tickets.code.vipHint')}
                </Text>
              )}
              <Button
                label={t('tickets.manageBooking')}
                variant="plain"
                size="medium"
                onPress={() => navigation.navigate('VipBookings', undefined, { pop: true })}
              />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
