import { useTranslation } from 'react-i18next';

import type { ProfileInput } from '@/api/schema';
import { SignOutEverywhereRow } from '@/components/more/SignOutEverywhereRow';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ProfileForm } from '@/forms/profile/ProfileForm';
import { useCurrentUser, useUpdateProfile } from '@/hooks/useAuthentication';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';

export function ProfileScreen({ navigation }: Readonly<ScreenProps<'Profile'>>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();

  function saveProfile({ displayName }: ProfileInput) {
    updateProfile.mutate(
      { displayName },
      {
        onSuccess() {
          showToast(t('more.profile.saved'));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <StackScreen title={t('more.profile.title')}>
      <ScreenScroll>
        <ProfileForm
          user={user}
          submitLabel={t('common.save')}
          isSubmitting={updateProfile.isPending}
          error={updateProfile.error}
          onSubmit={saveProfile}
        />
        <Section title={t('more.profile.account')}>
          <ListGroup>
            <SignOutEverywhereRow />
            <ListRow
              icon="person-remove"
              title={t('more.deletion.title')}
              subtitle={t('more.deletion.hint')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
        </Section>
      </ScreenScroll>
    </StackScreen>
  );
}
