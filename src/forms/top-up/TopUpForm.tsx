import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { TopupOrderInput } from '@/api/schema';
import { TopUpBalance } from '@/components/checkout/TopUpBalance';
import { TopUpPresets } from '@/components/checkout/TopUpPresets';
import { PaymentFooter } from '@/components/payment/PaymentFooter';
import { PaymentMethodPicker } from '@/components/payment/PaymentMethodPicker';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { amountInputProps } from '@/components/ui/TextField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { createAmountRule } from '@/forms/rules';
import { useSchemaForm } from '@/forms/useSchemaForm';
import type { Payment } from '@/hooks/usePayment';
import { usePaymentMethod } from '@/hooks/usePaymentMethod';
import { formatAmountInput, formatCents } from '@/utils/money';
import { TOP_UP_RANGE_CENTS } from '@/utils/order';

interface TopUpFormProps {
  initialAmountCents: number;
  payment: Payment<TopupOrderInput>;
}

export function TopUpForm({ initialAmountCents, payment }: Readonly<TopUpFormProps>) {
  const { t } = useTranslation();
  const amountRule = createAmountRule(t, TOP_UP_RANGE_CENTS);
  const { control, handleSubmit, setValue } = useSchemaForm(
    object({ amountCents: amountRule }),
    { amountCents: formatAmountInput(initialAmountCents) },
    payment.error,
  );
  const amountText = useWatch({ control, name: 'amountCents' });
  const amountCents = amountRule.isValidSync(amountText) ? amountRule.cast(amountText) : 0;
  const choice = usePaymentMethod(amountCents, 1, 'card');
  const rangeHint = t('checkout.topUp.amountHint', {
    minimum: formatCents(TOP_UP_RANGE_CENTS.minimum),
    maximum: formatCents(TOP_UP_RANGE_CENTS.maximum),
  });

  return (
    <>
      <ScreenScroll>
        {choice.balanceCents !== undefined && (
          <TopUpBalance balanceCents={choice.balanceCents} topUpCents={amountCents} />
        )}
        <Section title={t('checkout.topUp.presets')}>
          <TopUpPresets
            selectedCents={amountCents}
            onSelect={(cents) =>
              setValue('amountCents', formatAmountInput(cents), { shouldValidate: true })
            }
          />
        </Section>
        <FormTextField
          {...amountInputProps}
          control={control}
          name="amountCents"
          label={t('checkout.topUp.amount')}
          hint={choice.canPay ? rangeHint : t('checkout.topUp.noProductHint')}
          selectTextOnFocus
        />
        <PaymentMethodPicker choice={choice} isCardOnly />
      </ScreenScroll>
      <PaymentFooter
        payment={payment}
        choice={choice}
        submitLabel={
          amountCents > 0
            ? t('checkout.pay', { amount: formatCents(amountCents) })
            : t('checkout.topUp.submit')
        }
        offlineText={t('checkout.topUp.offline')}
        onSubmit={handleSubmit((input) => payment.pay(input, input.amountCents))}
      />
    </>
  );
}
