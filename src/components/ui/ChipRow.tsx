import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import type { Choice } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of filters, of which one is selected. It scrolls out over the screen's gutters. */
export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
}: Readonly<Choice<Value>>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            hitSlop={spacing.xs}
            minHeight={36}
            justifyContent="center"
            paddingHorizontal={14}
            borderRadius="$full"
            backgroundColor={isChecked ? '$primary' : '$surface'}
          >
            <Text variant="captionStrong" color={isChecked ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
