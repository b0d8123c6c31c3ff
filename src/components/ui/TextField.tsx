import { useState } from 'react';

import { Field, getFieldFrameStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';
import { XStack } from './Stack';

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: IconName;
}

/** The keyboard settings of a field for an e-mail address. */
export const emailInputProps = {
  icon: 'mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} as const;

/** The keyboard settings of a field for an amount in euros. */
export const amountInputProps = { icon: 'euro', inputMode: 'decimal', maxLength: 12 } as const;

export function TextField({
  label,
  isOptional,
  hint,
  error,
  icon,
  onBlur,
  ...inputProps
}: Readonly<TextFieldProps>) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <XStack {...getFieldFrameStyle(Boolean(error), isFocused)}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Input
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </XStack>
    </Field>
  );
}
