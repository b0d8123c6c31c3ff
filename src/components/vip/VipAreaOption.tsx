import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { EventVipArea } from '@/api/schema';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';
import { isAreaRequestable } from '@/utils/vipBooking';

import { SeatDrawing } from './SeatDrawing';

function describeArea(t: TFunction, area: EventVipArea): string {
  const { capacity, minSpendCents } = area;
  if (!area.isAvailable) return t('vip.areaBooked');
  if (area.hasOpenRequest) return t('vip.areaRequested');
  return minSpendCents > 0
    ? t('vip.areaTerms', { capacity, amount: formatCents(minSpendCents) })
    : t('vip.areaCapacity', { capacity });
}

interface VipAreaOptionProps {
  area: EventVipArea;
  partySize: number;
  isChecked: boolean;
  onPress: () => void;
}

export function VipAreaOption({
  area,
  partySize,
  isChecked,
  onPress,
}: Readonly<VipAreaOptionProps>) {
  const { t } = useTranslation();
  const description = describeArea(t, area);
  const isRequestable = isAreaRequestable(area);
  return (
    <OptionCard
      label={`${area.name}, ${description}`}
      isChecked={isChecked}
      isDisabled={!isRequestable}
      opacity={1}
      onPress={onPress}
    >
      <YStack opacity={isRequestable ? 1 : 0.35}>
        <SeatDrawing capacity={area.capacity} partySize={isChecked ? partySize : undefined} />
      </YStack>
      <YStack flex={1}>
        <Text variant="bodyStrong" color={isRequestable ? 'text' : 'muted'}>
          {area.name}
        </Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </YStack>
      {isRequestable && <RadioMark isChecked={isChecked} />}
    </OptionCard>
  );
}
