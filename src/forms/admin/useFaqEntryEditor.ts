import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { faqEntryResource } from '@/api/adminResources';
import type { FaqEntry } from '@/api/schema';
import { createRequiredTextRule } from '@/forms/rules';

import { useEditor } from './useEditor';

export function useFaqEntryEditor(entity: FaqEntry | undefined) {
  const { t } = useTranslation();
  return useEditor({
    resource: faqEntryResource,
    entity,
    schema: object({
      category: createRequiredTextRule(t),
      question: createRequiredTextRule(t),
      answer: createRequiredTextRule(t),
    }),
    createValues: (entry) => ({
      category: entry?.category ?? '',
      question: entry?.question ?? '',
      answer: entry?.answer ?? '',
    }),
    createInput: (output) => output,
  });
}
