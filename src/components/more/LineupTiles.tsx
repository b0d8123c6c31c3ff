import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EdgeFade } from '@/components/ui/Artwork';
import { Theme, XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import djSilhouette from '@assets/dj-silhouette.jpg';
import stageLights from '@assets/stage-lights.jpg';

const TILE_HEIGHT = 148;
/** The narrowest tile, at font scale 1, whose label does not break inside a word. */
const TILE_MINIMUM_WIDTH = 110;

export function LineupTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Theme name="dark">
      <XStack flexWrap="wrap" gap="$md">
        <Tile
          label={t('more.djs')}
          image={djSilhouette}
          onPress={() => navigation.navigate('DjList')}
        />
        <Tile
          label={t('more.djProgram')}
          image={stageLights}
          onPress={() => navigation.navigate('DjProgram')}
        />
      </XStack>
    </Theme>
  );
}

interface TileProps {
  label: string;
  image: number;
  onPress: () => void;
}

function Tile({ label, image, onPress }: Readonly<TileProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      flexGrow={1}
      flexBasis={TILE_MINIMUM_WIDTH * fontScale}
      minHeight={TILE_HEIGHT}
      justifyContent="flex-end"
      paddingHorizontal="$lg"
      paddingVertical={14}
      borderRadius="$card"
      backgroundColor="$surface"
      overflow="hidden"
    >
      <Image
        accessibilityIgnoresInvertColors
        alt=""
        source={image}
        style={StyleSheet.absoluteFill}
      />
      <EdgeFade edge="bottom" height={TILE_HEIGHT * 0.6} />
      <Text variant="heading">{label}</Text>
    </Touchable>
  );
}
