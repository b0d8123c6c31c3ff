import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

import { YStack } from './Stack';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: Readonly<IconProps>) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

/** An icon on a disc. `size` is the disc's diameter. */
export function IconCircle({
  name,
  size = 40,
  color,
  fill = 'raised',
}: Readonly<IconProps & { fill?: ColorName }>) {
  return (
    <YStack
      width={size}
      height={size}
      borderRadius="$full"
      backgroundColor={`$${fill}`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} size={size / 2} color={color} />
    </YStack>
  );
}
