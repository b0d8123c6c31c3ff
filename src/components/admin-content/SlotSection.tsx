import { useNavigation } from '@react-navigation/native';

import type { AdminEvent, Slot } from '@/api/schema';
import { Artwork } from '@/components/ui/Artwork';
import { formatTimeRange } from '@/utils/time';

import { EntityRow } from './EntityRow';
import { EventSection } from './EventSection';

export function SlotSection({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const navigation = useNavigation();
  const { event, slots } = adminEvent;
  const isEditable = event.status !== 'cancelled';
  const openEditor = (slot?: Slot) => navigation.navigate('SlotEditor', { adminEvent, slot });
  return (
    <EventSection entityName="slot" icon="headphones" isEditable={isEditable} onAdd={openEditor}>
      {slots.map((slot) => (
        <EntityRow
          key={slot.id}
          leading={<Artwork image={slot.dj.photo} width={44} height={44} borderRadius="$full" />}
          title={slot.dj.name}
          details={[
            `${formatTimeRange(slot.startsAt, slot.endsAt, event.timeZone)} · ${slot.floor}`,
          ]}
          onPress={isEditable ? () => openEditor(slot) : undefined}
        />
      ))}
    </EventSection>
  );
}
