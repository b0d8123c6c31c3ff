import type { TFunction } from 'i18next';
import { mixed, string } from 'yup';

import type { Image } from '@/api/schema';
import { parseClockTime } from '@/utils/schedule';

export const COIN_RANGE = { minimum: 1, maximum: 1_000_000 };

export const createChoiceRule = (t: TFunction) =>
  string().required(t('adminContent.validation.choose'));

export const createImageRule = () => mixed<Image>().nullable().defined();

/** Reads a typed time of day and produces HH:mm. */
export const createClockTimeRule = (t: TFunction) =>
  string()
    .transform((text: string) => parseClockTime(text) ?? '')
    .required(t('adminContent.validation.clockTime'));
