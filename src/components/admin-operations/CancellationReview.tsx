import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventCancellation, EventSummary } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StickyFooter } from '@/components/screen/StickyFooter';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCancelEvent, useCancellationImpact } from '@/hooks/useEventCancellation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents } from '@/utils/money';

const CONSEQUENCES = [
  { key: 'stopsSales', icon: 'block' },
  { key: 'refunds', icon: 'undo' },
  { key: 'notifies', icon: 'mail' },
] as const;

export function CancellationReview({ event }: Readonly<{ event: EventSummary }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const impactQuery = useCancellationImpact(event.id);
  const cancelEvent = useCancelEvent(event.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const impact = impactQuery.data;

  function closeDialog() {
    setIsConfirming(false);
    cancelEvent.reset();
  }

  return (
    <>
      <ScreenScroll onRefresh={impactQuery.refetch}>
        <EventBanner event={event} />
        <QueryState query={impactQuery} skeleton={<Skeleton height={146} />}>
          {(loadedImpact) => <ImpactFigures impact={loadedImpact} />}
        </QueryState>
        <ListGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`adminOperations.cancellation.${key}`)}
              subtitle={t(`adminOperations.cancellation.${key}Detail`)}
            />
          ))}
        </ListGroup>
      </ScreenScroll>
      <StickyFooter>
        <OfflineNotice />
        <Button
          label={t('adminOperations.cancellation.action')}
          variant="destructive"
          isDisabled={!isOnline || !impact}
          isLoading={cancelEvent.isSuccess}
          onPress={() => setIsConfirming(true)}
        />
      </StickyFooter>
      {isConfirming && impact && !cancelEvent.isSuccess && (
        <ConfirmDialog
          title={t('adminOperations.cancellation.confirmTitle', { event: event.title })}
          message={t('adminOperations.cancellation.confirmMessage', {
            tickets: t('common.tickets', { count: impact.ticketCount }),
            bookings: t('adminOperations.cancellation.bookings', { count: impact.depositCount }),
            amount: formatCents(impact.totalRefundCents),
          })}
          confirmLabel={t('adminOperations.cancellation.confirm')}
          cancelLabel={t('adminOperations.cancellation.keep')}
          isDestructive
          isLoading={cancelEvent.isPending}
          error={cancelEvent.error}
          onConfirm={cancelEvent.mutate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function ImpactFigures({ impact }: Readonly<{ impact: EventCancellation }>) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <DetailRow
        label={t('common.tickets', { count: impact.ticketCount })}
        value={formatCents(impact.ticketRefundCents)}
      />
      <DetailRow
        label={t('adminOperations.cancellation.bookings', { count: impact.depositCount })}
        value={formatCents(impact.depositRefundCents)}
      />
      <DetailRow
        label={t('adminOperations.cancellation.total')}
        value={formatCents(impact.totalRefundCents)}
        valueColor="error"
      />
    </ListGroup>
  );
}
