import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';

import { ApiError } from '@/api/ApiError';

/** What every form takes from its screen, usually straight from a mutation. */
export interface FormProps<Output> {
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (output: Output) => void;
}

/**
 * A form whose fields hold what the user typed, and whose submit handler gets what `schema` makes of
 * it. A field that `serverError` names gets an inline error too.
 */
export function useSchemaForm<Values extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Values,
  serverError?: unknown,
) {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, InferType<Schema>>({
    defaultValues: defaultValues as DefaultValues<Values>,
    // yup declares one type for input and output, although a transform turns text into numbers.
    resolver: yupResolver(schema) as unknown as Resolver<Values, unknown, InferType<Schema>>,
  });
  const { setError, getValues } = form;

  useEffect(() => {
    const invalidNames = serverError instanceof ApiError ? Object.keys(serverError.fields) : [];
    for (const name of invalidNames.filter((invalidName) => invalidName in getValues())) {
      setError(name as FieldPath<Values>, { message: t('validation.refusedByServer') });
    }
  }, [serverError, setError, getValues, t]);

  return form;
}
