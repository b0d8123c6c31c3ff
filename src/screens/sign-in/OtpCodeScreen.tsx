import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/ApiError';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { OTP_CODE_LENGTH, OtpCodeInput } from '@/forms/sign-in/OtpCodeInput';
import { useRequestOtpCode, useVerifyOtpCode } from '@/hooks/useAuthentication';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';

export function OtpCodeScreen({ route }: Readonly<ScreenProps<'OtpCode'>>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const verifyOtpCode = useVerifyOtpCode();
  const requestOtpCode = useRequestOtpCode();
  const [otpCode, setOtpCode] = useState('');

  function submitOtpCode(digits: string) {
    requestOtpCode.reset();
    // After a timeout the digits stay, so that the button can send them again.
    verifyOtpCode.mutate(
      { email, otpCode: digits },
      { onError: (error) => isRefusal(error) && setOtpCode('') },
    );
  }

  function changeOtpCode(digits: string) {
    if (verifyOtpCode.isPending || digits === otpCode) return;
    setOtpCode(digits);
    if (digits.length === OTP_CODE_LENGTH) submitOtpCode(digits);
  }

  function resendOtpCode() {
    verifyOtpCode.reset();
    setOtpCode('');
    requestOtpCode.mutate(email, { onSuccess: () => showToast(t('signIn.codeResent')) });
  }

  return (
    <StackScreen>
      <ScreenScroll>
        <Text role="heading" variant="hero">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="muted">{t('signIn.codeSent', { email })}</Text>
        <YStack gap="$md" marginTop="$md">
          <OtpCodeInput value={otpCode} hasError={verifyOtpCode.isError} onChange={changeOtpCode} />
          <ErrorNotice error={verifyOtpCode.error ?? requestOtpCode.error} />
          <Button
            label={t('signIn.signIn')}
            isDisabled={otpCode.length < OTP_CODE_LENGTH}
            isLoading={verifyOtpCode.isPending}
            onPress={() => submitOtpCode(otpCode)}
          />
          <Button
            label={t('signIn.resendCode')}
            variant="plain"
            size="medium"
            isLoading={requestOtpCode.isPending}
            onPress={resendOtpCode}
          />
        </YStack>
      </ScreenScroll>
    </StackScreen>
  );
}
