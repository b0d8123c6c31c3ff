import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StickyFooter } from '@/components/screen/StickyFooter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRefundProgress } from '@/hooks/useEventCancellation';

export function RefundProgress({ event }: Readonly<{ event: EventSummary }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRefundProgress(event.id);
  return (
    <>
      <ScreenScroll>
        <EventBanner event={event} overline={t('adminOperations.cancellation.cancelled')} />
        <QueryState query={query} skeleton={<Skeleton height={110} />}>
          {({ remainingOrderCount }) =>
            remainingOrderCount > 0 ? (
              <ProgressCard remainingOrderCount={remainingOrderCount} />
            ) : (
              <EmptyState
                icon="check"
                tone="success"
                title={t('adminOperations.cancellation.doneTitle')}
                message={t('adminOperations.cancellation.doneMessage')}
                action={{
                  label: t('adminOperations.cancellation.showOrders'),
                  onPress: () => navigation.navigate('AdminOrders', { eventId: event.id }),
                }}
              />
            )
          }
        </QueryState>
      </ScreenScroll>
      <StickyFooter>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </StickyFooter>
    </>
  );
}

function ProgressCard({ remainingOrderCount }: Readonly<{ remainingOrderCount: number }>) {
  const { t } = useTranslation();
  const [initialOrderCount] = useState(remainingOrderCount);
  return (
    <Card gap="$md">
      <Text variant="heading" aria-live="polite">
        {t('adminOperations.cancellation.remaining', { count: remainingOrderCount })}
      </Text>
      <ProgressBar
        label={t('adminOperations.cancellation.progress')}
        fraction={1 - remainingOrderCount / initialOrderCount}
      />
      <Text variant="caption" color="muted">
        {t('adminOperations.cancellation.continues')}
      </Text>
    </Card>
  );
}
