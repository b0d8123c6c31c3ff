import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/ui/Input';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export const OTP_CODE_LENGTH = 6;

interface OtpCodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

/** Six boxes over one invisible input, so that paste and the keyboard's autofill work. */
export function OtpCodeInput({ value, hasError, onChange }: Readonly<OtpCodeInputProps>) {
  const { t } = useTranslation();
  const idleBorderColor = hasError ? '$error' : '$inputBorder';
  return (
    <YStack>
      <XStack aria-hidden gap="$sm">
        {Array.from({ length: OTP_CODE_LENGTH }, (_, index) => (
          <YStack
            key={index}
            flex={1}
            height={64}
            alignItems="center"
            justifyContent="center"
            borderRadius="$field"
            borderWidth={index === value.length ? 2 : 1}
            borderColor={index === value.length ? '$accent' : idleBorderColor}
            backgroundColor="$surface"
          >
            <Text variant="cardTitle">{value[index]}</Text>
          </YStack>
        ))}
      </XStack>
      <Input
        aria-label={t('signIn.codeLabel')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, OTP_CODE_LENGTH))}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.input}
      />
    </YStack>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view below 1% opacity.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
});
