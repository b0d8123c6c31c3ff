import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { IconCircle } from '@/components/ui/Icon';
import { useVenues } from '@/hooks/useVenues';
import type { ScreenProps } from '@/navigation/types';

export function AdminVenuesScreen({ navigation }: Readonly<ScreenProps<'AdminVenues'>>) {
  const venues = useVenues();
  return (
    <EntityList
      entityName="venue"
      icon="place"
      query={venues}
      items={venues.data}
      onAdd={() => navigation.navigate('VenueEditor')}
      renderItem={(venue) => (
        <EntityRow
          leading={<IconCircle name="place" color="accent" />}
          title={venue.name}
          details={[venue.address, venue.timeZone]}
          onPress={() => navigation.navigate('VenueEditor', { venue })}
        />
      )}
    />
  );
}
