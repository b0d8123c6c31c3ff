import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { createTicketTypeResource } from '@/api/adminResources';
import type { AdminTicketType, EventSummary } from '@/api/schema';
import { createAmountRule, createIntegerRule, createRequiredTextRule } from '@/forms/rules';
import { formatAmountInput } from '@/utils/money';
import { resolveWallClock } from '@/utils/schedule';
import { toWallClock } from '@/utils/time';

import { useEditor } from './useEditor';

const MAXIMUM_PER_ORDER = 10;

export function useTicketTypeEditor(entity: AdminTicketType | undefined, event: EventSummary) {
  const { t } = useTranslation();
  const formatInstant = (instant?: string) => (instant ? toWallClock(instant, event.timeZone) : '');
  const resolveInstant = (wallClock: string, savedInstant?: string) =>
    wallClock ? resolveWallClock(wallClock, event.timeZone, savedInstant) : undefined;
  return useEditor({
    resource: createTicketTypeResource(event.id),
    entity,
    schema: object({
      name: createRequiredTextRule(t),
      priceCents: createAmountRule(t, { minimum: 0, maximum: 200_000 }),
      stock: createIntegerRule(t, { minimum: 0, maximum: 1_000_000 }),
      maxPerOrder: createIntegerRule(t, { minimum: 1, maximum: MAXIMUM_PER_ORDER }),
      saleStartsAt: string()
        .defined()
        .test(
          'isBeforeEventEnd',
          t('adminContent.ticketType.startAfterEvent'),
          (start) => start < formatInstant(event.endsAt),
        ),
      saleEndsAt: string()
        .defined()
        .test(
          'isAfterStart',
          t('adminContent.validation.endAfterStart'),
          (end, { parent }) => !end || end > parent.saleStartsAt,
        ),
    }),
    createValues: (ticketType) => ({
      name: ticketType?.name ?? '',
      priceCents: ticketType ? formatAmountInput(ticketType.priceCents) : '',
      stock: String(ticketType?.stock ?? ''),
      maxPerOrder: String(ticketType?.maxPerOrder ?? MAXIMUM_PER_ORDER),
      saleStartsAt: formatInstant(ticketType?.saleStartsAt),
      saleEndsAt: formatInstant(ticketType?.saleEndsAt),
    }),
    createInput: (output, ticketType) => ({
      ...output,
      saleStartsAt: resolveInstant(output.saleStartsAt, ticketType?.saleStartsAt),
      saleEndsAt: resolveInstant(output.saleEndsAt, ticketType?.saleEndsAt),
    }),
  });
}
