import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField, type FieldProps } from '@/components/ui/Field';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RadioMark } from '@/components/ui/OptionCard';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { formatZoneCity, searchTimeZones } from '@/utils/timeZones';

import type { ControlProps } from './FormTextField';

export function FormTimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Readonly<ControlProps<Values, Output> & FieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectZone(timeZone: string) {
    field.onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...props}
        icon="public"
        valueText={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <TimeZoneList value={field.value} onSelect={selectZone} />
        </Sheet>
      )}
    </>
  );
}

function TimeZoneList({
  value,
  onSelect,
}: Readonly<{ value: string; onSelect: (timeZone: string) => void }>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const timeZones = searchTimeZones(search);
  return (
    <>
      <SearchField
        label={t('adminContent.venue.searchZones')}
        value={search}
        onChange={setSearch}
      />
      {timeZones.length === 0 ? (
        <Notice tone="error" text={t('adminContent.venue.unknownZone')} />
      ) : (
        <ListGroup>
          {timeZones.map((timeZone) => (
            <ListRow
              key={timeZone}
              leading={<RadioMark isChecked={timeZone === value} />}
              title={formatZoneCity(timeZone)}
              value={timeZone}
              hasChevron={false}
              onPress={() => onSelect(timeZone)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
