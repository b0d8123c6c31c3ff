import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/schema';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';
import { formatDayAndTime } from '@/utils/time';

export function EventHeaderActions({
  event,
  venueAddress,
}: Readonly<{ event: EventSummary; venueAddress: string | undefined }>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { title, venueName, timeZone } = event;

  function addToCalendar() {
    system
      .addToCalendar({
        title,
        location: venueAddress ? `${venueName}, ${venueAddress}` : venueName,
        startDate: new Date(event.startsAt),
        endDate: new Date(event.endsAt),
        timeZone,
      })
      .catch(() => showToast(t('events.detail.calendarFailed'), 'error'));
  }

  function shareEvent() {
    const text = t('events.detail.shareText', {
      title,
      venue: venueName,
      time: formatDayAndTime(event.startsAt, timeZone),
      link: `nightjar://events/${event.id}`,
    });
    system.shareText(text).catch(() => showToast(t('events.detail.shareFailed'), 'error'));
  }

  return (
    <>
      <IconButton
        icon="edit-calendar"
        label={t('events.detail.addToCalendar')}
        onPress={addToCalendar}
      />
      <IconButton icon="ios-share" label={t('events.detail.share')} onPress={shareEvent} />
    </>
  );
}
