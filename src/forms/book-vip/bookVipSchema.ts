import type { TFunction } from 'i18next';
import { number, object, string } from 'yup';

import type { EventVipArea } from '@/api/schema';
import { createIntegerRule, createOptionalTextRule } from '@/forms/rules';

export const NOTE_MAXIMUM_LENGTH = 500;

export const createBookVipSchema = (t: TFunction, areas: readonly EventVipArea[]) =>
  object({
    areaId: string().required(),
    partySize: number()
      .required()
      .when('areaId', ([areaId], rule) => {
        const area = areas.find(({ id }) => id === areaId);
        if (!area) return rule;
        const message = t('vip.partySizeError', { area: area.name, count: area.capacity });
        return createIntegerRule(t, { minimum: 1, maximum: area.capacity }, message);
      }),
    note: createOptionalTextRule(),
  });
