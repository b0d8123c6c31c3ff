import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NightDateForm } from '@/forms/night-date/NightDateForm';
import { formatNightDate } from '@/utils/nightReport';
import { addDays } from '@/utils/schedule';
import { formatCalendarDate, formatDay } from '@/utils/time';

const RECENT_NIGHT_COUNT = 7;

interface NightPickerProps {
  date: string;
  currentDate: string;
  onChange: (date: string) => void;
}

export function NightPicker({ date, currentDate, onChange }: Readonly<NightPickerProps>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const captions = [t('report.currentNight'), t('report.previousNight')];

  function selectDate(selectedDate: string) {
    setIsOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <Touchable
        role="button"
        label={t('report.nightLabel', { date: formatCalendarDate(date) })}
        onPress={() => setIsOpen(true)}
        hitSlop={4}
        flexDirection="row"
        alignItems="center"
        gap={2}
        minHeight={36}
        paddingLeft={14}
        paddingRight="$sm"
        borderRadius="$full"
        backgroundColor="$surface"
      >
        <Text variant="captionStrong">{formatNightDate(date)}</Text>
        <Icon name="expand-more" size={20} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('report.chooseNight')} onClose={() => setIsOpen(false)}>
          <YStack role="radiogroup" gap="$sm">
            {Array.from({ length: RECENT_NIGHT_COUNT }, (_, index) => {
              const optionDate = addDays(currentDate, -index);
              const day = formatDay(`${optionDate}T12:00:00Z`, 'UTC');
              return (
                <OptionCard
                  key={optionDate}
                  label={[day, captions[index]].filter(Boolean).join(', ')}
                  isChecked={optionDate === date}
                  minHeight={48}
                  onPress={() => selectDate(optionDate)}
                >
                  <RadioMark isChecked={optionDate === date} />
                  <Text variant="bodyStrong" flex={1}>
                    {day}
                  </Text>
                  <Text variant="caption" color="muted">
                    {captions[index]}
                  </Text>
                </OptionCard>
              );
            })}
          </YStack>
          <NightDateForm suggestedDate={date} latestDate={currentDate} onSubmit={selectDate} />
        </Sheet>
      )}
    </>
  );
}
