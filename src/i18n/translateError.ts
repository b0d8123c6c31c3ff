import type { TFunction } from 'i18next';

import { ApiError } from '@/api/ApiError';

/** Returns what to tell the user. A code from a newer server gets the general text. */
export function translateError(t: TFunction, error: unknown): string {
  const generalText = t('errors.INTERNAL_ERROR');
  return error instanceof ApiError
    ? t(`errors.${error.code}`, { defaultValue: generalText })
    : generalText;
}
