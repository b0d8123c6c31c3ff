import { useTranslation } from 'react-i18next';

import type { Attendee, DoorEntry, ScanOutcome } from '@/api/schema';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useCheckInUndo, useManualCheckIn } from '@/hooks/useDoor';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';
import { formatCalendarDate } from '@/utils/time';

import { appearanceByResult, formatEntryName } from './describeScan';

interface EntryDialogProps {
  eventId: string;
  attendee: Attendee;
  entry: DoorEntry;
  onClose: () => void;
}

export function CheckInDialog({ eventId, attendee, entry, onClose }: Readonly<EntryDialogProps>) {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const checkIn = useManualCheckIn(eventId);
  const values = { name: attendee.displayName, entry: formatEntryName(t, entry) };
  const sentences: string[] = [
    attendee.birthDate
      ? t('door.attendees.checkInMessage', {
          ...values,
          date: formatCalendarDate(attendee.birthDate),
        })
      : t('door.attendees.checkInMessageWithoutDate', values),
  ];
  if (entry.status === 'pendingTransfer') sentences.push(t('door.attendees.cancelsTransfer'));

  function showOutcome({ result, reason }: ScanOutcome) {
    playHaptic(appearanceByResult[result].tone);
    if (result === 'valid') showToast(t('door.attendees.checkedIn', values));
    else showToast(reason ? t(`door.reasons.${reason}`) : t(`door.results.${result}`), 'error');
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('door.attendees.checkInTitle')}
      message={sentences.join(' ')}
      confirmLabel={t('door.attendees.checkInConfirm')}
      isLoading={checkIn.isPending}
      error={checkIn.error}
      onConfirm={() =>
        checkIn.mutate({ kind: entry.kind, id: entry.id }, { onSuccess: showOutcome })
      }
      onClose={onClose}
    />
  );
}

export function UndoDialog({ eventId, attendee, entry, onClose }: Readonly<EntryDialogProps>) {
  const { t } = useTranslation();
  const undo = useCheckInUndo(eventId);
  const values = { name: attendee.displayName, entry: formatEntryName(t, entry) };

  function showOutcome() {
    showToast(t('door.attendees.undone', values));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('door.attendees.undoTitle')}
      message={t('door.attendees.undoMessage', values)}
      confirmLabel={t('door.attendees.undoConfirm')}
      isDestructive
      isLoading={undo.isPending}
      error={undo.error}
      onConfirm={() => undo.mutate({ kind: entry.kind, id: entry.id }, { onSuccess: showOutcome })}
      onClose={onClose}
    />
  );
}
