import { useTranslation } from 'react-i18next';

import type { Dj } from '@/api/schema';
import { HeroTitle } from '@/components/club/HeroTitle';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function DjBiography({ dj }: Readonly<{ dj: Dj }>) {
  const { t } = useTranslation();
  return (
    <YStack gap="$md">
      <YStack gap={2}>
        <Text variant="overline">{t('club.djs.resident')}</Text>
        <HeroTitle title={dj.name} />
      </YStack>
      {dj.genres.length > 0 && (
        <XStack flexWrap="wrap" gap="$sm">
          {dj.genres.map((genre, index) => (
            <YStack
              key={index}
              maxWidth="100%"
              paddingHorizontal={14}
              paddingVertical={7}
              borderRadius="$full"
              backgroundColor="$raised"
            >
              <Text variant="captionStrong">{genre}</Text>
            </YStack>
          ))}
        </XStack>
      )}
      {dj.bio ? <Text color="muted">{dj.bio}</Text> : null}
    </YStack>
  );
}
