import { OptionCard, RadioMark } from './OptionCard';
import type { Choice } from './SegmentedControl';
import { Sheet } from './Sheet';
import { YStack } from './Stack';
import { Text } from './Text';

interface OptionSheetProps<Value extends string> extends Choice<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  onClose: () => void;
}

/** A sheet that selects one option and then closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Readonly<OptionSheetProps<Value>>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <YStack role="radiogroup" gap="$sm">
        {options.map((option) => (
          <OptionCard
            key={option.value}
            label={[option.label, option.description].filter(Boolean).join(', ')}
            isChecked={option.value === value}
            minHeight={56}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          >
            <RadioMark isChecked={option.value === value} />
            <YStack flex={1}>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" color="muted">
                  {option.description}
                </Text>
              ) : null}
            </YStack>
          </OptionCard>
        ))}
      </YStack>
    </Sheet>
  );
}
