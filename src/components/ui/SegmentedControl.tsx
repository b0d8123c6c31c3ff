import { XStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface Choice<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Readonly<Choice<Value>>) {
  return (
    <XStack role="tablist" padding="$xs" borderRadius="$card" backgroundColor="$surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={2}
            flex={1}
            minHeight={40}
            paddingHorizontal="$sm"
            justifyContent="center"
            borderRadius="$full"
            backgroundColor={isSelected ? '$text' : 'transparent'}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'background' : 'muted'}
              textAlign="center"
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
