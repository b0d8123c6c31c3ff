import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { eventResource } from '@/api/adminResources';
import { isRefusal } from '@/api/ApiError';
import type { AdminEvent } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import {
  useDuplicateEvent,
  useResourceMutation,
  useSetEventPublished,
} from '@/hooks/useAdminContent';
import { useServerTime } from '@/hooks/useServerTime';
import { showToast } from '@/stores/toast';
import { hasEnded } from '@/utils/event';
import { formatDay } from '@/utils/time';

import { ConfirmedAction } from './ConfirmedAction';

interface EventActionsProps {
  adminEvent: AdminEvent;
  onDuplicated: (eventId: string) => void;
}

/** Offers only what the event's status and sales allow. */
export function EventActions({ adminEvent, onDuplicated }: Readonly<EventActionsProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, hasSales } = adminEvent;
  const params = { eventId: event.id };
  const isPublished = event.status === 'published';
  const isUpcoming = !hasEnded(event, useServerTime());
  return (
    <>
      <Section title={t('adminContent.hub.manage')}>
        <ListGroup>
          {event.status !== 'draft' && (
            <ListRow
              icon="receipt-long"
              title={t('adminContent.hub.orders')}
              onPress={() => navigation.navigate('AdminOrders', params)}
            />
          )}
          {event.status === 'cancelled' && hasSales && (
            <ListRow
              icon="undo"
              title={t('adminOperations.cancellation.progress')}
              onPress={() => navigation.navigate('CancelEvent', params)}
            />
          )}
          {isPublished && isUpcoming && (
            <ListRow
              icon="redeem"
              title={t('adminContent.hub.complimentary')}
              onPress={() => navigation.navigate('ComplimentaryTickets', params)}
            />
          )}
          {isPublished && (
            <ListRow
              icon="visibility"
              title={t('adminContent.hub.guestView')}
              onPress={() => navigation.navigate('EventDetail', params)}
            />
          )}
          <DuplicateAction adminEvent={adminEvent} onDuplicated={onDuplicated} />
          {isPublished && !hasSales && <UnpublishAction adminEvent={adminEvent} />}
        </ListGroup>
      </Section>
      {(isPublished || !hasSales) && (
        <ListGroup>
          {isPublished && (
            <ListRow
              leading={<Icon name="event-busy" color="error" />}
              title={t('adminContent.hub.cancel')}
              subtitle={hasSales ? t('adminContent.hub.cancelHint') : undefined}
              onPress={() => navigation.navigate('CancelEvent', params)}
            />
          )}
          {!hasSales && <DeleteAction adminEvent={adminEvent} />}
        </ListGroup>
      )}
      {event.status !== 'draft' && <OfflineNotice />}
    </>
  );
}

function DuplicateAction({ adminEvent, onDuplicated }: Readonly<EventActionsProps>) {
  const { t } = useTranslation();
  const duplicate = useDuplicateEvent(adminEvent.event.id);
  const isOutcomeUnknown = duplicate.isError && !isRefusal(duplicate.error);

  function openDraft({ event }: AdminEvent) {
    showToast(t('adminContent.hub.duplicated', { day: formatDay(event.startsAt, event.timeZone) }));
    onDuplicated(event.id);
  }

  return (
    <ConfirmedAction
      icon="content-copy"
      label={t('adminContent.hub.duplicate')}
      title={t('adminContent.hub.duplicateTitle')}
      message={t(
        isOutcomeUnknown ? 'adminContent.maybeCreated' : 'adminContent.hub.duplicateMessage',
      )}
      confirmLabel={t('adminContent.hub.duplicateConfirm')}
      isLoading={duplicate.isPending}
      error={duplicate.error}
      onClose={duplicate.reset}
      onConfirm={() => duplicate.mutate(undefined, { onSuccess: openDraft })}
    />
  );
}

function UnpublishAction({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const { t } = useTranslation();
  const setPublished = useSetEventPublished(adminEvent);
  return (
    <ConfirmedAction
      icon="visibility-off"
      label={t('adminContent.hub.unpublish')}
      message={t('adminContent.hub.unpublishMessage')}
      isLoading={setPublished.isPending}
      error={setPublished.error}
      onClose={setPublished.reset}
      onConfirm={(closeDialog) => setPublished.mutate(false, { onSuccess: closeDialog })}
    />
  );
}

function DeleteAction({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useResourceMutation(eventResource, eventResource.deleteEntity);

  function closeEvent() {
    showToast(t('adminContent.deleted'));
    navigation.goBack();
  }

  return (
    <ConfirmedAction
      isDestructive
      icon="delete-outline"
      label={t('adminContent.event.delete')}
      message={t('adminContent.event.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onClose={deletion.reset}
      onConfirm={() => deletion.mutate(adminEvent, { onSuccess: closeEvent })}
    />
  );
}
