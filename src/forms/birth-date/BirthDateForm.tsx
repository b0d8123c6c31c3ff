import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { BirthDateInput } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { FormDateField } from '@/forms/fields/FormDateField';
import { createBirthDateRule, SUGGESTED_BIRTH_DATE } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';
import { useIsOnline } from '@/hooks/useIsOnline';

interface BirthDateFormProps extends FormProps<BirthDateInput> {
  birthDate: string | undefined;
}

export function BirthDateForm({
  birthDate = '',
  isSubmitting,
  error,
  onSubmit,
}: Readonly<BirthDateFormProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useSchemaForm(
    object({ birthDate: createBirthDateRule(t) }),
    { birthDate },
    error,
  );
  return (
    <YStack gap="$lg">
      <FormDateField
        control={control}
        name="birthDate"
        mode="date"
        suggestedValue={SUGGESTED_BIRTH_DATE}
        label={t('adminOperations.users.birthDate')}
        hint={t('adminOperations.users.birthDateHint')}
      />
      <ErrorNotice error={error} />
      <OfflineNotice />
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        isDisabled={!formState.isDirty || !isOnline}
        onPress={handleSubmit((input) => onSubmit(input))}
      />
    </YStack>
  );
}
