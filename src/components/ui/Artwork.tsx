import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageContentPosition } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Image as ApiImage } from '@/api/schema';
import { useServices } from '@/services/ServicesContext';
import { withOpacity } from '@/theme/colors';
import { durationsMs } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { BrandGradient, BrandMark } from './Brand';
import { YStack, type StackProps } from './Stack';

const BLUR_RADIUS = 24;

interface ArtworkProps extends Omit<StackProps, 'children'> {
  image: ApiImage | undefined;
  /** A thumbnail serves up to about a third of the screen's width. */
  resolution?: 'thumbnail' | 'full';
  /** `contain` shows the whole image on a blurred copy of itself. */
  fit?: 'cover' | 'contain';
  contentPosition?: ImageContentPosition;
  children?: ReactNode;
}

/** An image from the server, or the brand's fallback until the next reconnect. It is decorative, and takes a stack's style props. */
export function Artwork({
  image,
  resolution = 'thumbnail',
  fit = 'cover',
  contentPosition,
  children,
  ...frameProps
}: Readonly<ArtworkProps>) {
  const { apiUrl } = useServices();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  useEffect(() => {
    if (failedPaths.length === 0) return;
    return onlineManager.subscribe((isOnline) => isOnline && setFailedPaths([]));
  }, [failedPaths]);

  // Offline, the thumbnail is often cached when the full image is not.
  const candidatePaths =
    resolution === 'full' ? [image?.path, image?.thumbnailPath] : [image?.thumbnailPath];
  const path = candidatePaths.find((candidate) => candidate && !failedPaths.includes(candidate));
  return (
    <YStack overflow="hidden" backgroundColor="$raised" {...frameProps}>
      {path ? (
        <>
          {fit === 'contain' && <BlurredImage image={image} />}
          <Image
            accessibilityIgnoresInvertColors
            alt=""
            source={apiUrl + path}
            contentFit={fit}
            contentPosition={contentPosition}
            cachePolicy="memory-disk"
            transition={durationsMs.imageFade}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedPaths((paths) => [...paths, path])}
          />
        </>
      ) : (
        <YStack position="absolute" inset={0} alignItems="center" justifyContent="center">
          <BrandGradient />
          <YStack>
            <BrandMark size={32} color="onPrimary" opacity={0.5} />
          </YStack>
        </YStack>
      )}
      {children}
    </YStack>
  );
}

function BlurredImage({ image }: Readonly<{ image: ApiImage | undefined }>) {
  const { apiUrl } = useServices();
  return (
    image && (
      <Image
        accessibilityIgnoresInvertColors
        alt=""
        source={apiUrl + image.thumbnailPath}
        blurRadius={BLUR_RADIUS}
        cachePolicy="memory-disk"
        style={styles.blurredImage}
      />
    )
  );
}

/** Fills its parent with a blurred, violet copy of `image`. Text on it needs the dark theme. */
export function TintedBackdrop({ image }: Readonly<{ image: ApiImage | undefined }>) {
  return (
    <YStack position="absolute" inset={0} overflow="hidden">
      <BrandGradient />
      <BlurredImage image={image} />
      <YStack position="absolute" inset={0} backgroundColor="$artworkTint" />
    </YStack>
  );
}

/** Fades one edge of its parent into the screen's background. */
export function EdgeFade({ edge, height }: Readonly<{ edge: 'top' | 'bottom'; height: number }>) {
  const { background } = useColors();
  const transparent = withOpacity(background, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [background, transparent] : [transparent, background]}
      style={[styles.fade, { height, [edge]: 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  // The overhang hides the blur's soft edge.
  blurredImage: { position: 'absolute', inset: -BLUR_RADIUS },
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
