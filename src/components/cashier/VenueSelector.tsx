import type { Venue } from '@/api/schema';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const MAXIMUM_SEGMENT_COUNT = 2;

interface VenueSelectorProps {
  venues: readonly Venue[];
  venueId: string;
  onChange: (venueId: string) => void;
}

export function VenueSelector({ venues, venueId, onChange }: Readonly<VenueSelectorProps>) {
  const options = venues.map(({ id, name }) => ({ value: id, label: name }));
  const Control = venues.length > MAXIMUM_SEGMENT_COUNT ? ChipRow : SegmentedControl;
  return <Control options={options} value={venueId} onChange={onChange} />;
}
