import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RewardIcon } from '@/api/schema';
import { rewardIcons } from '@/components/bonus/rewardIcons';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import type { ControlProps } from './FormTextField';

export function FormRewardIconField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Readonly<ControlProps<Values, Output> & { label: string }>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <XStack role="radiogroup" flexWrap="wrap" gap="$sm">
        {(Object.keys(rewardIcons) as RewardIcon[]).map((icon) => {
          const iconLabel = t(`adminContent.reward.icons.${icon}`);
          const isChecked = icon === field.value;
          return (
            <OptionCard
              key={icon}
              label={iconLabel}
              isChecked={isChecked}
              flexDirection="column"
              flexGrow={1}
              flexBasis="30%"
              gap="$xs"
              paddingHorizontal="$xs"
              onPress={() => field.onChange(icon)}
            >
              <Icon name={rewardIcons[icon]} color={isChecked ? 'accent' : 'muted'} />
              <Text variant="captionStrong" textAlign="center">
                {iconLabel}
              </Text>
            </OptionCard>
          );
        })}
      </XStack>
    </Field>
  );
}
