import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { emailInputProps } from '@/components/ui/TextField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createEmailRule } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';

export function EmailForm({ isSubmitting, error, onSubmit }: Readonly<FormProps<string>>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(
    object({ email: createEmailRule(t) }),
    { email: '' },
    error,
  );
  const submit = handleSubmit(({ email }) => onSubmit(email));
  return (
    <YStack gap="$md">
      <FormTextField
        {...emailInputProps}
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => !isSubmitting && submit()}
      />
      <ErrorNotice error={error} />
      <Button label={t('signIn.sendCode')} isLoading={isSubmitting} onPress={submit} />
    </YStack>
  );
}
