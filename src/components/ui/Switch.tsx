import { Animated } from 'react-native';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { durationsMs, MINIMUM_TARGET_SIZE } from '@/theme/metrics';

import { YStack } from './Stack';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 18;

interface SwitchProps {
  label: string;
  labelVariant?: TextProps['variant'];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A label and its switch, as one target. */
export function Switch({
  label,
  labelVariant = 'bodyStrong',
  isOn,
  onChange,
}: Readonly<SwitchProps>) {
  const translateX = useAnimatedNumber(isOn ? THUMB_SIZE : 0, durationsMs.fast);
  return (
    <Touchable
      role="switch"
      label={label}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      gap="$sm"
      minHeight={MINIMUM_TARGET_SIZE}
    >
      <Text variant={labelVariant} flexShrink={1}>
        {label}
      </Text>
      <YStack
        width={44}
        padding={3}
        borderRadius="$full"
        borderWidth={1}
        borderColor={isOn ? '$primary' : '$inputBorder'}
        backgroundColor={isOn ? '$primary' : '$raised'}
      >
        <Animated.View style={{ width: THUMB_SIZE, transform: [{ translateX }] }}>
          <YStack
            height={THUMB_SIZE}
            borderRadius="$full"
            backgroundColor={isOn ? '$onPrimary' : '$muted'}
          />
        </Animated.View>
      </YStack>
    </Touchable>
  );
}
