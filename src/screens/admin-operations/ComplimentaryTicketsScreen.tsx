import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminEvent, ComplimentaryTicketsInput } from '@/api/schema';
import { EventBanner } from '@/components/events/EventBanner';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ComplimentaryTicketsForm } from '@/forms/complimentary-tickets/ComplimentaryTicketsForm';
import { useAdminEvent } from '@/hooks/useAdminContent';
import { useIssueComplimentaryTickets } from '@/hooks/useAdminOrders';
import { useServerTime } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';
import { findComplimentaryBlocker, hasStock } from '@/utils/adminOrders';

interface IssuedOrder extends ComplimentaryTicketsInput {
  orderId: string;
}

export function ComplimentaryTicketsScreen({
  route,
  navigation,
}: Readonly<ScreenProps<'ComplimentaryTickets'>>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const query = useAdminEvent(route.params.eventId);
  const issueTickets = useIssueComplimentaryTickets();
  const [issuedOrders, setIssuedOrders] = useState<IssuedOrder[]>([]);
  const latestOrder = issuedOrders[0];

  function submit(input: ComplimentaryTicketsInput) {
    issueTickets.mutate(input, {
      onSuccess: ({ id }) => {
        setIssuedOrders((orders) => [{ ...input, orderId: id }, ...orders]);
        showToast(t('adminOperations.complimentary.success'));
      },
    });
  }

  function renderForm(adminEvent: AdminEvent) {
    const blocker = findComplimentaryBlocker(adminEvent, nowMs);
    return blocker ? (
      <EmptyState
        icon="confirmation-number"
        title={t(`adminOperations.complimentary.unavailable.${blocker}`)}
        action={{ label: t('adminOperations.backToEvent'), onPress: navigation.goBack }}
      />
    ) : (
      // The key clears the form for the next guest of a list.
      <ComplimentaryTicketsForm
        key={latestOrder?.orderId}
        ticketTypes={adminEvent.ticketTypes.filter(hasStock)}
        preferredTicketTypeId={latestOrder?.ticketTypeId}
        isSubmitting={issueTickets.isPending}
        error={issueTickets.error}
        onSubmit={submit}
      />
    );
  }

  return (
    <StackScreen title={t('adminOperations.complimentary.title')}>
      <ScreenScroll>
        <QueryState query={query}>
          {(adminEvent) => (
            <>
              <EventBanner event={adminEvent.event} />
              {renderForm(adminEvent)}
              {issuedOrders.map(({ orderId, email, quantity }) => (
                <Notice
                  key={orderId}
                  tone="success"
                  text={t('adminOperations.complimentary.issued', { count: quantity, email })}
                />
              ))}
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
