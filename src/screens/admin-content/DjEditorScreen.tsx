import { useTranslation } from 'react-i18next';

import { Editor } from '@/forms/admin/Editor';
import { useDjEditor } from '@/forms/admin/useDjEditor';
import { FormImageField } from '@/forms/fields/FormImageField';
import { FormTextField } from '@/forms/fields/FormTextField';
import type { ScreenProps } from '@/navigation/types';

export function DjEditorScreen({ route }: Readonly<ScreenProps<'DjEditor'>>) {
  const { t } = useTranslation();
  const editor = useDjEditor(route.params?.dj);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <FormImageField {...getFieldProps('photo')} upload={editor.imageUpload} aspectRatio={1} />
      <FormTextField
        {...getFieldProps('name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={80}
      />
      <FormTextField
        {...getFieldProps('genres')}
        isOptional
        autoCapitalize="words"
        hint={t('adminContent.dj.genresHint')}
      />
      <FormTextField {...getFieldProps('bio')} isOptional multiline maxLength={4000} />
    </Editor>
  );
}
