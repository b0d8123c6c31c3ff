import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFade } from '@/components/ui/Artwork';
import { IconButton } from '@/components/ui/IconButton';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { HEADER_HEIGHT } from '@/theme/metrics';

import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame } from './ScreenFrame';
import { StickyFooter } from './StickyFooter';

interface StackScreenProps {
  title?: string;
  headerAction?: ReactNode;
  /** Lays the header over the content, for a screen that starts with artwork or the camera. */
  hasFloatingHeader?: boolean;
  /** The content of a StickyFooter. A form that owns its buttons renders a StickyFooter itself. */
  footer?: ReactNode;
  savedAtMs?: number;
  children: ReactNode;
}

/** The scaffold of a pushed screen. Its child is usually a ScreenScroll or a ScreenList. */
export function StackScreen({
  title,
  headerAction,
  hasFloatingHeader,
  footer,
  savedAtMs,
  children,
}: Readonly<StackScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const floatingStyle = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } as const;
  return (
    <ScreenFrame bottomInset={footer ? 0 : insets.bottom}>
      <YStack
        paddingTop={insets.top}
        pointerEvents="box-none"
        {...(hasFloatingHeader && floatingStyle)}
      >
        {hasFloatingHeader && <EdgeFade edge="top" height={insets.top * 1.5} />}
        <OfflineBanner savedAtMs={savedAtMs} />
        <XStack
          alignItems="center"
          gap="$sm"
          minHeight={HEADER_HEIGHT}
          paddingHorizontal="$lg"
          pointerEvents="box-none"
        >
          {navigation.canGoBack() && (
            <YStack marginRight="$xs">
              <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
            </YStack>
          )}
          <YStack flex={1} pointerEvents="none">
            {title ? (
              <Text
                role="heading"
                variant="screenTitle"
                numberOfLines={1}
                adjustsFontSizeToFit
                minimumFontScale={0.7}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            ) : null}
          </YStack>
          {headerAction}
        </XStack>
      </YStack>
      {children}
      {footer ? <StickyFooter>{footer}</StickyFooter> : null}
    </ScreenFrame>
  );
}
