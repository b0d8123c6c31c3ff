import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { ProfileInput, User } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { FormDateField } from '@/forms/fields/FormDateField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createBirthDateRule, createRequiredTextRule, SUGGESTED_BIRTH_DATE } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCalendarDate } from '@/utils/time';

interface ProfileFormProps extends FormProps<Required<ProfileInput>> {
  user: User;
  submitLabel: string;
}

/** Asks for the date of birth only while the user has none, because it is set once. */
export function ProfileForm({
  user,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: Readonly<ProfileFormProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useSchemaForm(
    object({ displayName: createRequiredTextRule(t), birthDate: createBirthDateRule(t) }),
    { displayName: user.displayName, birthDate: user.birthDate ?? '' },
    error,
  );
  const typedName = useWatch({ control, name: 'displayName' }).trim();
  const guard = useDiscardGuard(
    Boolean(user.birthDate) && typedName !== user.displayName && !isSubmitting,
  );
  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="displayName"
        label={t('signIn.name')}
        hint={t('signIn.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={60}
      />
      {user.birthDate ? (
        <YStack gap="$sm">
          <ListGroup>
            <DetailRow label={t('signIn.email')} value={user.email} />
            <DetailRow label={t('signIn.birthDate')} value={formatCalendarDate(user.birthDate)} />
          </ListGroup>
          <Notice text={t('errors.BIRTH_DATE_LOCKED')} />
        </YStack>
      ) : (
        <FormDateField
          control={control}
          name="birthDate"
          mode="date"
          suggestedValue={SUGGESTED_BIRTH_DATE}
          label={t('signIn.birthDate')}
          hint={t('signIn.birthDateHint')}
        />
      )}
      <ErrorNotice error={error} />
      <OfflineNotice />
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit((profile) => onSubmit(profile))}
      />
      <DiscardDialog
        guard={guard}
        title={t('more.profile.discardTitle')}
        message={t('more.profile.discardMessage')}
      />
    </YStack>
  );
}
