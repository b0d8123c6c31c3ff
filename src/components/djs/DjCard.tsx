import type { Dj } from '@/api/schema';
import { Artwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const DJ_CARD_HEIGHT = 104;

export function DjCard({ dj, onPress }: Readonly<{ dj: Dj; onPress: () => void }>) {
  return (
    <Touchable
      role="button"
      label={[dj.name, ...dj.genres].join(', ')}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      minHeight={DJ_CARD_HEIGHT}
      paddingRight="$md"
      borderRadius="$card"
      backgroundColor="$surface"
      overflow="hidden"
    >
      <Artwork image={dj.photo} width={DJ_CARD_HEIGHT} alignSelf="stretch" />
      <YStack flex={1} gap={2} paddingLeft="$lg" paddingVertical="$md">
        <Text variant="heading" numberOfLines={2}>
          {dj.name}
        </Text>
        {dj.genres.length > 0 && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {dj.genres.join(' · ')}
          </Text>
        )}
      </YStack>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
