import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { AdminTicketType, ComplimentaryTicketsInput } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { emailInputProps } from '@/components/ui/TextField';
import { FormSelectField } from '@/forms/fields/FormSelectField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createEmailRule, createIntegerRule, createRequiredTextRule } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';
import { useIsOnline } from '@/hooks/useIsOnline';

const QUANTITY_RANGE = { minimum: 1, maximum: 10 };

interface ComplimentaryTicketsFormProps extends FormProps<ComplimentaryTicketsInput> {
  /** The types that have stock left. */
  ticketTypes: readonly AdminTicketType[];
  preferredTicketTypeId: string | undefined;
}

export function ComplimentaryTicketsForm({
  ticketTypes,
  preferredTicketTypeId,
  isSubmitting,
  error,
  onSubmit,
}: Readonly<ComplimentaryTicketsFormProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const initialType = ticketTypes.find(({ id }) => id === preferredTicketTypeId) ?? ticketTypes[0];
  const { control, handleSubmit } = useSchemaForm(
    object({
      email: createEmailRule(t),
      ticketTypeId: createRequiredTextRule(t),
      quantity: createIntegerRule(t, QUANTITY_RANGE),
    }),
    { email: '', ticketTypeId: initialType?.id ?? '', quantity: '1' },
    error,
  );
  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="email"
        label={t('adminOperations.complimentary.email')}
        hint={t('adminOperations.complimentary.emailHint')}
        {...emailInputProps}
      />
      <FormSelectField
        control={control}
        name="ticketTypeId"
        label={t('adminOperations.complimentary.ticketType')}
        options={ticketTypes.map(({ id, name, stock, sold }) => ({
          value: id,
          label: name,
          description: t('adminOperations.complimentary.remaining', { count: stock - sold }),
        }))}
      />
      <FormTextField
        control={control}
        name="quantity"
        label={t('adminOperations.complimentary.quantity')}
        inputMode="numeric"
        maxLength={2}
      />
      <Notice text={t('adminOperations.complimentary.stockNotice')} />
      <ErrorNotice error={error} />
      <OfflineNotice />
      <Button
        label={t('adminOperations.complimentary.submit')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit((input) => onSubmit(input))}
      />
    </YStack>
  );
}
