import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import collage from '@assets/sign-in-collage.jpg';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { EdgeFade } from '@/components/ui/Artwork';
import { Wordmark } from '@/components/ui/Brand';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { EmailForm } from '@/forms/sign-in/EmailForm';
import { useRequestOtpCode } from '@/hooks/useAuthentication';
import { spacing } from '@/theme/metrics';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const requestOtpCode = useRequestOtpCode();
  const scrollView = useRef<ScrollView>(null);

  const submitEmail = (email: string) =>
    requestOtpCode.mutate(email, { onSuccess: () => navigation.navigate('OtpCode', { email }) });

  return (
    <ScreenFrame bottomInset={0}>
      {/* The collage gives way to the keyboard and to large text, so the form stays in view. */}
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <YStack flexGrow={1} paddingTop={insets.top}>
          <Image
            accessibilityIgnoresInvertColors
            alt=""
            source={collage}
            contentPosition="top"
            style={StyleSheet.absoluteFill}
          />
          <EdgeFade edge="top" height={insets.top * 2} />
          <EdgeFade edge="bottom" height={180} />
          <OfflineBanner />
        </YStack>
        <YStack
          gap="$lg"
          paddingHorizontal="$xl"
          paddingBottom={Math.max(insets.bottom, spacing.lg) + spacing.sm}
        >
          <Wordmark variant="screenTitle" />
          <Text variant="hero">
            {`${t('signIn.taglineStart')}\n`}
            <Text variant="hero" color="accent">
              {t('signIn.taglineEnd')}
            </Text>
          </Text>
          <EmailForm
            isSubmitting={requestOtpCode.isPending}
            error={requestOtpCode.error}
            onSubmit={submitEmail}
          />
          <Text variant="caption" color="muted" textAlign="center">
            {t('signIn.noPassword')}
          </Text>
        </YStack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
