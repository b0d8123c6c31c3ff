import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileInput } from '@/api/schema';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ProfileForm } from '@/forms/profile/ProfileForm';
import { useCurrentUser, useSignOut, useUpdateProfile } from '@/hooks/useAuthentication';
import { formatCalendarDate } from '@/utils/time';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const [unconfirmedProfile, setUnconfirmedProfile] = useState<Required<ProfileInput> | null>(null);

  return (
    <StackScreen
      headerAction={
        <Button
          label={t('common.signOut')}
          variant="plain"
          size="small"
          isLoading={signOut.isPending}
          onPress={signOut.mutate}
        />
      }
    >
      <ScreenScroll>
        <YStack gap="$md" marginBottom="$md">
          <Text role="heading" variant="hero">
            {t('signIn.profileTitle')}
          </Text>
          <Text color="muted">{t('signIn.profileMessage')}</Text>
        </YStack>
        <ProfileForm
          user={user}
          submitLabel={t('common.continue')}
          isSubmitting={updateProfile.isPending}
          error={updateProfile.error}
          onSubmit={setUnconfirmedProfile}
        />
      </ScreenScroll>
      {unconfirmedProfile && (
        <ConfirmDialog
          title={t('signIn.confirmBirthDateTitle', {
            date: formatCalendarDate(unconfirmedProfile.birthDate),
          })}
          message={t('signIn.confirmBirthDateMessage')}
          confirmLabel={t('signIn.confirmBirthDate')}
          cancelLabel={t('signIn.changeBirthDate')}
          onConfirm={() => {
            updateProfile.mutate(unconfirmedProfile);
            setUnconfirmedProfile(null);
          }}
          onClose={() => setUnconfirmedProfile(null)}
        />
      )}
    </StackScreen>
  );
}
