import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Icon } from './Icon';
import { XStack, YStack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  /** `staff` has taller keys and a 00 key. */
  size?: 'regular' | 'staff';
  isDisabled?: boolean;
  onDigits: (digits: string) => void;
  onDelete: () => void;
}

export function Keypad({
  size = 'regular',
  isDisabled,
  onDigits,
  onDelete,
}: Readonly<KeypadProps>) {
  const { t } = useTranslation();
  const isStaffSize = size === 'staff';
  const rowProps = {
    gap: '$sm',
    flexGrow: 1,
    minHeight: 48,
    maxHeight: isStaffSize ? 84 : 52,
  } as const;
  const renderDigitKey = (digits: string) => (
    <Key key={digits} label={digits} isDisabled={isDisabled} onPress={() => onDigits(digits)}>
      <Text variant={isStaffSize ? 'largeFigure' : 'cardTitle'}>{digits}</Text>
    </Key>
  );
  return (
    <YStack gap="$sm" flexGrow={1} justifyContent="flex-end" opacity={isDisabled ? 0.45 : 1}>
      {DIGIT_ROWS.map((row) => (
        <XStack key={row[0]} {...rowProps}>
          {row.map(renderDigitKey)}
        </XStack>
      ))}
      <XStack {...rowProps}>
        {isStaffSize ? renderDigitKey('00') : <YStack flex={1} />}
        {renderDigitKey('0')}
        <Key label={t('common.deleteDigit')} isDisabled={isDisabled} onPress={onDelete}>
          <Icon name="backspace" size={24} />
        </Key>
      </XStack>
    </YStack>
  );
}

function Key({ onPress, ...props }: Readonly<TouchableProps>) {
  const { playHaptic } = useServices();
  return (
    <Touchable
      {...props}
      flex={1}
      alignItems="center"
      justifyContent="center"
      borderRadius="$tile"
      backgroundColor="$surface"
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}
