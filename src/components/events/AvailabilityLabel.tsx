import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatAvailability, isStockLow, type Availability } from '@/utils/sale';

/** The remaining stock, or the reason why nothing can be bought. */
export function AvailabilityLabel(availability: Readonly<Availability>) {
  const { t } = useTranslation();
  const { state, remainingCount } = availability;
  const label = formatAvailability(t, availability);
  if (state === 'soldOut' || state === 'ended') return <Badge label={label} />;
  if (state === 'notStarted') return <Badge label={label} tone="accent" />;
  if (state === 'onSale' && isStockLow(remainingCount))
    return <Badge label={label} tone="warning" />;
  return (
    <Text variant="caption" color="muted" flexShrink={1}>
      {label}
    </Text>
  );
}
