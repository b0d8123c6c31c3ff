import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '@/components/screen/StackScreen';
import { Artwork } from '@/components/ui/Artwork';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/metrics';

export function ImageViewerScreen({ route }: Readonly<ScreenProps<'ImageViewer'>>) {
  const { image, title } = route.params;
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={title}>
      <Artwork
        accessible
        role="img"
        aria-label={title}
        image={image}
        resolution="full"
        fit="contain"
        flex={1}
        marginBottom={Math.max(insets.bottom, spacing.lg)}
      />
    </StackScreen>
  );
}
