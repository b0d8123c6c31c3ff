import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@/components/ui/Button';
import { FormDateField } from '@/forms/fields/FormDateField';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { EARLIEST_NIGHT_DATE } from '@/utils/nightReport';

interface NightDateFormProps {
  suggestedDate: string;
  latestDate: string;
  onSubmit: (date: string) => void;
}

export function NightDateForm({
  suggestedDate,
  latestDate,
  onSubmit,
}: Readonly<NightDateFormProps>) {
  const { t } = useTranslation();
  const dateRule = string()
    .defined()
    .test(
      'isInRange',
      t('report.nightOutOfRange'),
      (date) => date >= EARLIEST_NIGHT_DATE && date <= latestDate,
    );
  const { control, handleSubmit, formState } = useSchemaForm(object({ date: dateRule }), {
    date: '',
  });
  return (
    <>
      <FormDateField
        control={control}
        name="date"
        mode="date"
        suggestedValue={suggestedDate}
        label={t('report.otherNight')}
      />
      {formState.isDirty && (
        <Button
          label={t('report.showNight')}
          onPress={handleSubmit(({ date }) => onSubmit(date))}
        />
      )}
    </>
  );
}
