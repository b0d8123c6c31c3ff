import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '@/components/screen/StackScreen';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function ImageViewerScreen({ route }: Readonly<ScreenProps<'ImageViewer'>>) {
  const { image, title } = route.params;
  const { apiUrl } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={title}>
      <Image
        accessible
        accessibilityIgnoresInvertColors
        alt={title}
        source={apiUrl + image.path}
        contentFit="contain"
        // Offline, the thumbnail is often cached when the full image is not.
        placeholder={{ uri: apiUrl + image.thumbnailPath }}
        placeholderContentFit="contain"
        cachePolicy="memory-disk"
        style={{ flex: 1, marginBottom: insets.bottom }}
      />
    </StackScreen>
  );
}
