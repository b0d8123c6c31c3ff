import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { useVenues } from '@/hooks/useVenues';

const ALL_VENUES = '';

interface VenueFilterProps {
  venueId: string | undefined;
  onChange: (venueId: string | undefined) => void;
}

export function VenueFilter({ venueId, onChange }: Readonly<VenueFilterProps>) {
  const { t } = useTranslation();
  const { data: venues = [] } = useVenues();
  return (
    <ChipRow
      options={[
        { value: ALL_VENUES, label: t('events.allVenues') },
        ...venues.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={venueId ?? ALL_VENUES}
      onChange={(value) => onChange(value === ALL_VENUES ? undefined : value)}
    />
  );
}
