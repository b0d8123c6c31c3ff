import type { Venue } from '@/api/schema';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

const MAXIMUM_SEGMENT_COUNT = 2;

interface VenueSelectorProps {
  venues: readonly Venue[];
  venueId: string;
  onChange: (venueId: string) => void;
}

export function VenueSelector({ venues, venueId, onChange }: Readonly<VenueSelectorProps>) {
  if (venues.length === 1) {
    return (
      <Text variant="heading" textAlign="center" numberOfLines={1}>
        {venues[0]?.name}
      </Text>
    );
  }
  const options = venues.map(({ id, name }) => ({ value: id, label: name }));
  const Control = venues.length > MAXIMUM_SEGMENT_COUNT ? ChipRow : SegmentedControl;
  return <Control options={options} value={venueId} onChange={onChange} />;
}
