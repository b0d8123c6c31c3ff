import { useWindowDimensions } from 'react-native';

import { OptionCard } from '@/components/ui/OptionCard';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';
import { TOP_UP_PRESETS_CENTS } from '@/utils/order';

const MINIMUM_PRESET_WIDTH = 60;

interface TopUpPresetsProps {
  selectedCents: number;
  onSelect: (amountCents: number) => void;
}

export function TopUpPresets({ selectedCents, onSelect }: Readonly<TopUpPresetsProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <XStack role="radiogroup" flexWrap="wrap" gap="$sm">
      {TOP_UP_PRESETS_CENTS.map((amountCents) => {
        const label = formatCents(amountCents).replace(/\.00$/, '');
        const isChecked = amountCents === selectedCents;
        return (
          <OptionCard
            key={amountCents}
            label={label}
            isChecked={isChecked}
            flexBasis="30%"
            flexGrow={1}
            minWidth={MINIMUM_PRESET_WIDTH * fontScale}
            minHeight={56}
            paddingHorizontal={0}
            justifyContent="center"
            onPress={() => onSelect(amountCents)}
          >
            <Text variant="heading" color={isChecked ? 'accent' : 'text'}>
              {label}
            </Text>
          </OptionCard>
        );
      })}
    </XStack>
  );
}
