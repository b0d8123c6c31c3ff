import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { hasErrorCode } from '@/api/ApiError';
import type { CashierTransaction } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createRequiredTextRule } from '@/forms/rules';
import { useSchemaForm, type FormProps } from '@/forms/useSchemaForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents } from '@/utils/money';

/** Submits the reason for reversing `transaction`. */
export function ReversalForm({
  transaction,
  isSubmitting,
  error,
  onSubmit,
}: Readonly<FormProps<string> & { transaction: CashierTransaction }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useSchemaForm(
    object({ reason: createRequiredTextRule(t) }),
    { reason: '' },
    error,
  );
  const amount = formatCents(Math.abs(transaction.amountCents));
  const consequence = transaction.type === 'topup' ? 'topUpConsequence' : 'chargeConsequence';
  return (
    <YStack gap="$md">
      <FormTextField
        control={control}
        name="reason"
        label={t('cashier.transactions.reason')}
        hint={t('cashier.transactions.reasonHint')}
        placeholder={t('cashier.transactions.reasonPlaceholder')}
        maxLength={200}
        enterKeyHint="done"
      />
      <Notice tone="warning" text={t(`cashier.transactions.${consequence}`, { amount })} />
      {hasErrorCode(error, 'INSUFFICIENT_BALANCE') ? (
        <Notice tone="error" text={t('cashier.transactions.topUpSpent')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <OfflineNotice />
      <Button
        label={t('cashier.transactions.reverse', { amount })}
        variant="destructive"
        isLoading={isSubmitting || formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={handleSubmit(({ reason }) => onSubmit(reason))}
      />
    </YStack>
  );
}
