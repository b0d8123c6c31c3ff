import type { ColorName } from '@/theme/colors';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<
  TouchableProps,
  'label' | 'role' | 'isChecked' | 'isDisabled' | 'onPress'
> {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName | 'none';
  size?: number;
}

export function IconButton({
  icon,
  color,
  fill = 'surface',
  size = 40,
  ...props
}: Readonly<IconButtonProps>) {
  return (
    <Touchable
      {...props}
      hitSlop={Math.max(0, (MINIMUM_TARGET_SIZE - size) / 2)}
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor={fill === 'none' ? 'transparent' : `$${fill}`}
      opacity={props.isDisabled ? 0.4 : 1}
    >
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}
