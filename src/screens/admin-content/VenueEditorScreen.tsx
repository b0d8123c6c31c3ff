import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { emailInputProps } from '@/components/ui/TextField';
import { Editor } from '@/forms/admin/Editor';
import { useVenueEditor } from '@/forms/admin/useVenueEditor';
import { FormTextField } from '@/forms/fields/FormTextField';
import { FormTimeZoneField } from '@/forms/fields/FormTimeZoneField';
import type { ScreenProps } from '@/navigation/types';

export function VenueEditorScreen({ route }: Readonly<ScreenProps<'VenueEditor'>>) {
  const { t } = useTranslation();
  const editor = useVenueEditor(route.params?.venue);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <FormTextField {...getFieldProps('name')} autoCapitalize="words" maxLength={80} />
      <FormTextField {...getFieldProps('address')} autoCapitalize="words" maxLength={200} />
      <FormTimeZoneField
        {...getFieldProps('timeZone')}
        hint={t('adminContent.venue.timeZoneHint')}
      />
      <Section title={t('adminContent.venue.infoSection')} />
      <FormTextField {...getFieldProps('hours')} isOptional multiline maxLength={500} />
      <FormTextField {...getFieldProps('houseRules')} isOptional multiline maxLength={4000} />
      <FormTextField
        {...getFieldProps('phone')}
        isOptional
        icon="phone"
        inputMode="tel"
        maxLength={40}
      />
      <FormTextField {...getFieldProps('email')} {...emailInputProps} isOptional />
    </Editor>
  );
}
