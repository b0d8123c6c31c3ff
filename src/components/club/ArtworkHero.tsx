import { useNavigation } from '@react-navigation/native';
import { useThemeName } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import type { Image } from '@/api/schema';
import { Artwork, EdgeFade } from '@/components/ui/Artwork';
import { YStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/metrics';

const FADE_HEIGHT = 120;

interface ArtworkHeroProps {
  image: Image | undefined;
  /** Names the subject of the image. */
  title: string;
  height: number;
}

/** Cropped artwork that extends over the screen's gutters. Tapping it opens the whole image. */
export function ArtworkHero({ image, title, height }: Readonly<ArtworkHeroProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLightTheme = useThemeName() === 'light';
  const artwork = (
    <Artwork image={image} resolution="full" contentPosition="top" height={height}>
      {/* A fade to a light background turns dark artwork grey. */}
      {isLightTheme ? <RoundedEdge /> : <EdgeFade edge="bottom" height={FADE_HEIGHT} />}
    </Artwork>
  );
  return (
    <YStack marginHorizontal={-spacing.lg} marginTop={-spacing.xs} marginBottom={-spacing.md}>
      {image ? (
        <Touchable
          role="button"
          label={t('club.viewImage')}
          onPress={() => navigation.navigate('ImageViewer', { image, title })}
        >
          {artwork}
        </Touchable>
      ) : (
        artwork
      )}
    </YStack>
  );
}

function RoundedEdge() {
  return (
    <YStack
      position="absolute"
      left={0}
      right={0}
      bottom={-radii.sheet}
      height={2 * radii.sheet}
      borderRadius="$sheet"
      backgroundColor="$background"
    />
  );
}
