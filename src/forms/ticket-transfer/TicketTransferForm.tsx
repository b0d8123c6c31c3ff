import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { emailInputProps } from '@/components/ui/TextField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createEmailRule } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { useIsOnline } from '@/hooks/useIsOnline';

export function TicketTransferForm({ isSubmitting, error, onSubmit }: Readonly<FormProps<string>>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ownEmail = useCurrentUser().email;
  const { control, handleSubmit } = useSchemaForm(
    object({ email: createEmailRule(t).notOneOf([ownEmail], t('errors.TRANSFER_TO_SELF')) }),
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
        label={t('tickets.transfer.email')}
        placeholder={t('tickets.transfer.emailPlaceholder')}
        enterKeyHint="send"
        onSubmitEditing={() => isOnline && !isSubmitting && submit()}
      />
      <Notice text={t('tickets.transfer.explanation')} />
      <ErrorNotice error={error} />
      <OfflineNotice text={t('tickets.transfer.needsConnection')} />
      <Button
        label={t('tickets.transfer.send')}
        icon="send"
        isDisabled={!isOnline}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </YStack>
  );
}
