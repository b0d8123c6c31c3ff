import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import { vipAreaResource } from '@/api/adminResources';
import type { Venue, VipArea } from '@/api/schema';
import { createAmountRule, createIntegerRule, createRequiredTextRule } from '@/forms/rules';
import { formatAmountInput } from '@/utils/money';

import { createChoiceRule } from './rules';
import { useEditor } from './useEditor';

export function useVipAreaEditor(entity: VipArea | undefined, venues: readonly Venue[]) {
  const { t } = useTranslation();
  return useEditor({
    resource: vipAreaResource,
    entity,
    schema: object({
      name: createRequiredTextRule(t),
      venueId: createChoiceRule(t),
      capacity: createIntegerRule(t, { minimum: 1, maximum: 500 }),
      minSpendCents: createAmountRule(t, { minimum: 0, maximum: 10_000_000 }),
      depositCents: createAmountRule(t, { minimum: 0, maximum: 1_000_000 }),
      isActive: boolean().defined(),
    }),
    createValues: (area) => ({
      name: area?.name ?? '',
      venueId: area?.venueId ?? venues[0]?.id ?? '',
      capacity: String(area?.capacity ?? ''),
      minSpendCents: area ? formatAmountInput(area.minSpendCents) : '',
      depositCents: area ? formatAmountInput(area.depositCents) : '',
      isActive: area?.isActive ?? true,
    }),
    createInput: (output) => output,
  });
}
