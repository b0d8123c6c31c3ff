import type { TFunction } from 'i18next';
import { number, string } from 'yup';

import { formatCents, parseAmountCents } from '@/utils/money';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export const createRequiredTextRule = (t: TFunction) =>
  string().trim().required(t('validation.required'));

export const createOptionalTextRule = () => string().trim().defined();

export const createEmailRule = (t: TFunction) =>
  string()
    .trim()
    .lowercase()
    .required(t('validation.emailRequired'))
    .matches(EMAIL_PATTERN, { message: t('validation.email'), excludeEmptyString: true });

interface Range {
  minimum: number;
  maximum: number;
}

/** Reads typed euros and produces cents. `range` is in cents. */
export function createAmountRule(t: TFunction, { minimum, maximum }: Range) {
  const rangeMessage = t('validation.amountRange', {
    minimum: formatCents(minimum),
    maximum: formatCents(maximum),
  });
  return number()
    .transform((_value, text: string) => {
      const parsed = parseAmountCents(text);
      return 'amountCents' in parsed ? parsed.amountCents : NaN;
    })
    .typeError(({ originalValue }) => {
      const parsed = parseAmountCents(originalValue);
      return t(`validation.amount.${'reason' in parsed ? parsed.reason : 'notANumber'}`);
    })
    .required(t('validation.required'))
    .min(minimum, rangeMessage)
    .max(maximum, rangeMessage);
}

/** Reads a typed whole number. "1.000" and "1,5" are refused, not guessed at. */
export function createIntegerRule(
  t: TFunction,
  { minimum, maximum }: Range,
  message: string = t('validation.integerRange', { minimum, maximum }),
) {
  return number()
    .transform((_value, text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .typeError(message)
    .required(message)
    .min(minimum, message)
    .max(maximum, message);
}

/** Where the date picker opens for a date of birth. */
export const SUGGESTED_BIRTH_DATE = '2000-01-01';

export const createBirthDateRule = (t: TFunction) =>
  string()
    .required(t('validation.birthDateRequired'))
    .test(
      'isPast',
      t('validation.birthDatePast'),
      (date) => !date || Date.parse(date) < Date.now(),
    );
