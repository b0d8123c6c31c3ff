import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EventVipAreas, VipBookingInput } from '@/api/schema';
import { PaymentFooter } from '@/components/payment/PaymentFooter';
import { PaymentMethodPicker } from '@/components/payment/PaymentMethodPicker';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Section } from '@/components/ui/Section';
import { YStack } from '@/components/ui/Stack';
import { DepositTerms } from '@/components/vip/DepositTerms';
import { VipAreaOption } from '@/components/vip/VipAreaOption';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Payment } from '@/hooks/usePayment';
import { usePaymentMethod } from '@/hooks/usePaymentMethod';
import { formatCents } from '@/utils/money';
import { isAreaRequestable } from '@/utils/vipBooking';

import { createBookVipSchema, NOTE_MAXIMUM_LENGTH } from './bookVipSchema';
import { PartySizeField } from './PartySizeField';

const DEFAULT_PARTY_SIZE = 2;

interface BookVipFormProps {
  header: ReactNode;
  offer: EventVipAreas;
  /** Set while `offer` still belongs to the previously selected event. */
  isOfferOutdated: boolean;
  payment: Payment<VipBookingInput>;
}

export function BookVipForm({
  header,
  offer,
  isOfferOutdated,
  payment,
}: Readonly<BookVipFormProps>) {
  const { t } = useTranslation();
  const openAreas = offer.areas.filter(isAreaRequestable);
  const { control, handleSubmit, setValue, trigger } = useSchemaForm(
    createBookVipSchema(t, offer.areas),
    {
      areaId: openAreas[0]?.id ?? '',
      partySize: String(Math.min(DEFAULT_PARTY_SIZE, openAreas[0]?.capacity ?? Infinity)),
      note: '',
    },
    payment.error,
  );
  const [areaId, partySize, note] = useWatch({ control, name: ['areaId', 'partySize', 'note'] });
  const selectedArea = openAreas.find(({ id }) => id === areaId);
  const choice = usePaymentMethod(selectedArea?.depositCents ?? 0);
  const hasDeposit = choice.totalCents > 0;
  const isSent = Boolean(payment.isSubmitting || payment.unresolvedOrder || payment.cardProgress);
  const guard = useDiscardGuard(note.trim() !== '' && !isSent);
  const validatePartySize = () => void trigger('partySize');

  function getSubmitLabel(): string {
    if (openAreas.length === 0) return t('vip.noAreaLeft');
    if (!selectedArea) return t('vip.chooseArea');
    return hasDeposit
      ? t('vip.payAndRequest', { amount: formatCents(choice.totalCents) })
      : t('vip.request');
  }

  return (
    <>
      <ScreenScroll>
        {header}
        <Section title={t('vip.area')}>
          <YStack role="radiogroup" gap="$sm">
            {offer.areas.map((area) => (
              <VipAreaOption
                key={area.id}
                area={area}
                partySize={Number(partySize) || 0}
                isChecked={area === selectedArea}
                onPress={() => {
                  setValue('areaId', area.id);
                  validatePartySize();
                }}
              />
            ))}
          </YStack>
        </Section>
        {selectedArea && (
          <>
            <PartySizeField
              control={control}
              name="partySize"
              capacity={selectedArea.capacity}
              onChanged={validatePartySize}
            />
            <FormTextField
              control={control}
              name="note"
              label={t('vip.note')}
              placeholder={t('vip.notePlaceholder')}
              maxLength={NOTE_MAXIMUM_LENGTH}
              returnKeyType="done"
              isOptional
            />
          </>
        )}
        {hasDeposit && <DepositTerms offer={offer} />}
        <PaymentMethodPicker choice={choice} />
      </ScreenScroll>
      <DiscardDialog
        guard={guard}
        title={t('vip.discard.title')}
        message={t('vip.discard.message')}
      />
      <PaymentFooter
        payment={payment}
        choice={choice}
        summary={
          hasDeposit
            ? { title: t(`vip.depositByMethod.${choice.method}`), detail: t('vip.depositHint') }
            : undefined
        }
        submitLabel={getSubmitLabel()}
        offlineText={t('vip.offline')}
        isDisabled={!selectedArea || isOfferOutdated}
        onSubmit={handleSubmit((values) =>
          payment.pay(
            {
              ...values,
              eventId: offer.event.id,
              method: choice.method,
              expectedDepositCents: choice.totalCents,
            },
            choice.totalCents,
          ),
        )}
      />
    </>
  );
}
