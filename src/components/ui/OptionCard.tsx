import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends Omit<TouchableProps, 'role'> {
  isChecked: boolean;
  children: ReactNode;
}

/** One of a group of radio cards. It lays its children out in a row unless told otherwise. */
export function OptionCard(props: Readonly<OptionCardProps>) {
  return (
    <Touchable
      role="radio"
      flexDirection="row"
      alignItems="center"
      gap="$md"
      minHeight={64}
      paddingHorizontal={14}
      paddingVertical={10}
      borderRadius="$tile"
      borderWidth={2}
      borderColor={props.isChecked ? '$accent' : 'transparent'}
      backgroundColor="$surface"
      opacity={props.isDisabled ? 0.6 : 1}
      {...props}
    />
  );
}

export function RadioMark({ isChecked }: Readonly<{ isChecked: boolean }>) {
  return isChecked ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="radio-button-unchecked" color="inputBorder" />
  );
}
