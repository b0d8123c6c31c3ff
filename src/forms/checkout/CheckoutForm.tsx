import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EventDetail, TicketOrderInput, TicketType } from '@/api/schema';
import { Stepper } from '@/components/checkout/Stepper';
import { TicketTypeOption } from '@/components/checkout/TicketTypeOption';
import { PaymentFooter } from '@/components/payment/PaymentFooter';
import { PaymentMethodPicker } from '@/components/payment/PaymentMethodPicker';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { YStack } from '@/components/ui/Stack';
import { useSchemaForm } from '@/forms/useSchemaForm';
import type { Payment } from '@/hooks/usePayment';
import { usePaymentMethod } from '@/hooks/usePaymentMethod';
import { formatCents } from '@/utils/money';
import { getMaximumQuantity, isOnSale } from '@/utils/order';

import { createCheckoutSchema } from './checkoutSchema';

interface CheckoutFormProps {
  header: ReactNode;
  detail: EventDetail;
  initialTicketTypeId?: string;
  payment: Payment<TicketOrderInput>;
}

export function CheckoutForm({
  header,
  detail: { event, ticketTypes },
  initialTicketTypeId,
  payment,
}: Readonly<CheckoutFormProps>) {
  const { t } = useTranslation();
  const typesOnSale = ticketTypes.filter(isOnSale);
  const { control, handleSubmit } = useSchemaForm(createCheckoutSchema(t, ticketTypes), {
    ticketTypeId: initialTicketTypeId ?? typesOnSale[0]?.id ?? '',
    quantity: 1,
  });
  const { field: ticketTypeId } = useController({ control, name: 'ticketTypeId' });
  const { field: quantity, fieldState } = useController({ control, name: 'quantity' });
  // A type that sells out is deselected, never replaced by one at another price.
  const selectedType = typesOnSale.find(({ id }) => id === ticketTypeId.value);
  const choice = usePaymentMethod(selectedType?.priceCents ?? 0, quantity.value);

  function selectTicketType(ticketType: TicketType) {
    ticketTypeId.onChange(ticketType.id);
    quantity.onChange(Math.min(quantity.value, getMaximumQuantity(ticketType)));
  }

  function getSubmitLabel(): string {
    if (typesOnSale.length === 0) return t('checkout.nothingOnSale');
    if (!selectedType) return t('checkout.chooseTicketType');
    if (choice.totalCents === 0) return t('checkout.getFree', { count: quantity.value });
    return t('checkout.pay', { amount: formatCents(choice.totalCents) });
  }

  return (
    <>
      <ScreenScroll>
        {header}
        <Section title={t('checkout.ticketType')}>
          <YStack role="radiogroup" gap="$sm">
            {ticketTypes.map((ticketType) => (
              <TicketTypeOption
                key={ticketType.id}
                ticketType={ticketType}
                timeZone={event.timeZone}
                isChecked={ticketType === selectedType}
                onPress={() => selectTicketType(ticketType)}
              />
            ))}
          </YStack>
        </Section>
        {selectedType && (
          <Stepper
            label={t('checkout.quantity')}
            hint={t('checkout.quantityHint', { maximum: getMaximumQuantity(selectedType) })}
            error={fieldState.error?.message}
            value={quantity.value}
            maximum={getMaximumQuantity(selectedType)}
            onChange={quantity.onChange}
          />
        )}
        <PaymentMethodPicker choice={choice} />
      </ScreenScroll>
      <PaymentFooter
        payment={payment}
        choice={choice}
        summary={
          selectedType && {
            title: t('checkout.total'),
            detail: t('checkout.orderSummary', {
              quantity: quantity.value,
              name: selectedType.name,
            }),
          }
        }
        submitLabel={getSubmitLabel()}
        offlineText={t('checkout.offline')}
        isDisabled={!selectedType}
        onSubmit={handleSubmit((values) =>
          payment.pay(
            { ...values, method: choice.method, expectedTotalCents: choice.totalCents },
            choice.totalCents,
          ),
        )}
      />
    </>
  );
}
