import { useTranslation } from 'react-i18next';

import { Editor } from '@/forms/admin/Editor';
import { useRewardEditor } from '@/forms/admin/useRewardEditor';
import { FormRewardIconField } from '@/forms/fields/FormRewardIconField';
import { FormSwitchField } from '@/forms/fields/FormSwitchField';
import { FormTextField } from '@/forms/fields/FormTextField';
import type { ScreenProps } from '@/navigation/types';

export function RewardEditorScreen({ route }: Readonly<ScreenProps<'RewardEditor'>>) {
  const { t } = useTranslation();
  const editor = useRewardEditor(route.params?.reward);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <FormTextField {...getFieldProps('title')} maxLength={80} />
      <FormTextField
        {...getFieldProps('coinCost')}
        inputMode="numeric"
        maxLength={7}
        hint={t('adminContent.reward.costHint')}
      />
      <FormRewardIconField {...getFieldProps('icon')} />
      <FormSwitchField {...getFieldProps('isActive')} hint={t('adminContent.reward.activeHint')} />
    </Editor>
  );
}
