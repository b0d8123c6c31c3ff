import { useTranslation } from 'react-i18next';

import type { Venue, VipArea } from '@/api/schema';
import { Prerequisite } from '@/components/admin-content/Prerequisite';
import { amountInputProps } from '@/components/ui/TextField';
import { Editor } from '@/forms/admin/Editor';
import { useVipAreaEditor } from '@/forms/admin/useVipAreaEditor';
import { FormSelectField } from '@/forms/fields/FormSelectField';
import { FormSwitchField } from '@/forms/fields/FormSwitchField';
import { FormTextField } from '@/forms/fields/FormTextField';
import { useVenues } from '@/hooks/useVenues';
import type { ScreenProps } from '@/navigation/types';

export function VipAreaEditorScreen({ route }: Readonly<ScreenProps<'VipAreaEditor'>>) {
  const { t } = useTranslation();
  const area = route.params?.area;
  return (
    <Prerequisite
      title={t(`adminContent.vipArea.${area ? 'edit' : 'add'}`)}
      entityName="venue"
      query={useVenues()}
    >
      {(venues) => <VipAreaEditor area={area} venues={venues} />}
    </Prerequisite>
  );
}

function VipAreaEditor({ area, venues }: Readonly<{ area: VipArea | undefined; venues: Venue[] }>) {
  const { t } = useTranslation();
  const editor = useVipAreaEditor(area, venues);
  const { getFieldProps } = editor;
  return (
    <Editor editor={editor}>
      <FormTextField {...getFieldProps('name')} autoCapitalize="words" maxLength={80} />
      <FormSelectField
        {...getFieldProps('venueId')}
        options={venues.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormTextField
        {...getFieldProps('capacity')}
        icon="group"
        inputMode="numeric"
        maxLength={3}
      />
      <FormTextField {...getFieldProps('minSpendCents')} {...amountInputProps} />
      <FormTextField
        {...getFieldProps('depositCents')}
        {...amountInputProps}
        hint={t('adminContent.vipArea.depositHint')}
      />
      <FormSwitchField {...getFieldProps('isActive')} hint={t('adminContent.vipArea.activeHint')} />
    </Editor>
  );
}
