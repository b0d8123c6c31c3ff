import { useTranslation } from 'react-i18next';

import { useDoorEvents } from '@/hooks/useDoor';
import { formatCount } from '@/utils/money';

import { StaffTile } from './StaffTile';

/** Opens the door scanner, and shows how full tonight's event is once that is known. */
export function DoorTile({ onPress }: Readonly<{ onPress: () => void }>) {
  const { t } = useTranslation();
  const { selectedEvent } = useDoorEvents();
  const subtitle = selectedEvent
    ? t('staff.doorTonight', {
        title: selectedEvent.event.title,
        admitted: formatCount(selectedEvent.admittedCount),
        expected: formatCount(selectedEvent.expectedCount),
      })
    : t('staff.doorHint');
  return (
    <StaffTile
      title={t('door.title')}
      subtitle={subtitle}
      icon="qr-code-scanner"
      isPrimary
      onPress={onPress}
    />
  );
}
