import { BrandGradient } from '@/components/ui/Brand';
import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface StaffTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  /** Marks the main job of the role. */
  isPrimary: boolean;
  onPress: () => void;
}

export function StaffTile({ title, subtitle, icon, isPrimary, onPress }: Readonly<StaffTileProps>) {
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="button"
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      gap="$lg"
      padding="$lg"
      minHeight={isPrimary ? 184 : 96}
      justifyContent={isPrimary ? 'space-between' : 'center'}
      borderRadius="$card"
      backgroundColor="$surface"
      overflow="hidden"
    >
      {isPrimary && <BrandGradient />}
      {isPrimary && <IconCircle name={icon} size={56} color="primaryPressed" fill="onPrimary" />}
      <XStack alignItems="center" gap="$lg">
        {!isPrimary && <IconCircle name={icon} size={56} color="accent" fill="accentTonal" />}
        <YStack flex={1} gap={2}>
          <Text variant={isPrimary ? 'hero' : 'heading'} color={color}>
            {title}
          </Text>
          <Text variant={isPrimary ? 'body' : 'caption'} color={isPrimary ? color : 'muted'}>
            {subtitle}
          </Text>
        </YStack>
        <Icon name="arrow-forward" color={isPrimary ? color : 'muted'} />
      </XStack>
    </Touchable>
  );
}
