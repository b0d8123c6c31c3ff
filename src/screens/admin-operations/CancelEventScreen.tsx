import { useTranslation } from 'react-i18next';

import { CancellationReview } from '@/components/admin-operations/CancellationReview';
import { RefundProgress } from '@/components/admin-operations/RefundProgress';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryState';
import { useAdminEvent } from '@/hooks/useAdminContent';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { hasEnded } from '@/utils/event';

export function CancelEventScreen({ route, navigation }: Readonly<ScreenProps<'CancelEvent'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const query = useAdminEvent(route.params.eventId);
  const event = query.data?.event;

  function renderContent() {
    if (!event) {
      return (
        <ScreenScroll>
          <QueryFallback query={query} />
        </ScreenScroll>
      );
    }
    if (event.status === 'cancelled') return <RefundProgress event={event} />;
    if (event.status === 'draft' || hasEnded(event, nowMs)) {
      return (
        <EmptyState
          icon="event-busy"
          title={t(`errors.${event.status === 'draft' ? 'DRAFT_NOT_CANCELLABLE' : 'EVENT_ENDED'}`)}
          action={{ label: t('adminOperations.backToEvent'), onPress: navigation.goBack }}
        />
      );
    }
    return <CancellationReview event={event} />;
  }

  return (
    <StackScreen title={t('adminOperations.cancellation.title')}>{renderContent()}</StackScreen>
  );
}
