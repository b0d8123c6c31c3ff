import type { TFunction } from 'i18next';
import { number, object, string } from 'yup';

import type { TicketType } from '@/api/schema';
import { getMaximumQuantity } from '@/utils/order';

export const createCheckoutSchema = (t: TFunction, ticketTypes: readonly TicketType[]) =>
  object({
    ticketTypeId: string().required(),
    quantity: number()
      .required()
      .when('ticketTypeId', ([ticketTypeId], rule) => {
        const ticketType = ticketTypes.find(({ id }) => id === ticketTypeId);
        const maximum = ticketType ? getMaximumQuantity(ticketType) : 0;
        return rule.max(maximum, t('checkout.quantityTooHigh', { maximum }));
      }),
  });
