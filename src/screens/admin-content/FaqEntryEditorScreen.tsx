import { Editor } from '@/forms/admin/Editor';
import { useFaqEntryEditor } from '@/forms/admin/useFaqEntryEditor';
import { FormSuggestionField } from '@/forms/fields/FormSuggestionField';
import { FormTextField } from '@/forms/fields/FormTextField';
import type { ScreenProps } from '@/navigation/types';

export function FaqEntryEditorScreen({ route }: Readonly<ScreenProps<'FaqEntryEditor'>>) {
  const { entry, categories } = route.params;
  const editor = useFaqEntryEditor(entry);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <FormSuggestionField {...getFieldProps('category')} suggestions={categories} maxLength={60} />
      <FormTextField {...getFieldProps('question')} maxLength={200} />
      <FormTextField {...getFieldProps('answer')} multiline maxLength={4000} />
    </Editor>
  );
}
