import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Image } from '@/api/schema';
import { Artwork, EdgeFade } from '@/components/ui/Artwork';
import { Touchable } from '@/components/ui/Touchable';

const FADE_HEIGHT = 120;
const FALLBACK_ASPECT_RATIO = 1.6;

interface ArtworkHeroProps {
  image: Image | undefined;
  /** Names the subject of the image. */
  title: string;
  aspectRatio: number;
}

/** Cropped artwork that fades into the screen. Tapping it opens the whole image. */
export function ArtworkHero({ image, title, aspectRatio }: Readonly<ArtworkHeroProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const artwork = (
    <Artwork
      image={image}
      resolution="full"
      contentPosition="top"
      width="100%"
      aspectRatio={image ? aspectRatio : FALLBACK_ASPECT_RATIO}
    >
      <EdgeFade edge="bottom" height={FADE_HEIGHT} />
    </Artwork>
  );
  if (!image) return artwork;
  return (
    <Touchable
      label={t('club.viewImage')}
      onPress={() => navigation.navigate('ImageViewer', { image, title })}
    >
      {artwork}
    </Touchable>
  );
}
