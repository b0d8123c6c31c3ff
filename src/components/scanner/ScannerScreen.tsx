import { StatusBar } from 'expo-status-bar';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';
import { useHeaderHeight } from '@/components/screen/useHeaderHeight';
import { EdgeFade } from '@/components/ui/Artwork';
import { IconButton } from '@/components/ui/IconButton';
import { Theme, XStack, YStack } from '@/components/ui/Stack';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { QrScanner } from '@/hooks/useQrScanner';
import { useServices } from '@/services/ServicesContext';
import type { ColorName } from '@/theme/colors';

import { CameraProblem } from './CameraProblem';
import { Viewfinder } from './Viewfinder';

/** Tells a panel that the screen explains why the camera is off. */
export const HasCameraProblemContext = createContext(false);

interface ScannerScreenProps {
  title: string;
  scanner: QrScanner;
  viewfinderColor?: ColorName;
  headerAction?: ReactNode;
  /** A ScannerPanel, or a component that renders one. */
  children: ReactNode;
}

/** The scaffold of every staff scanner. It is dark in both themes, since it lies on the camera's picture. */
export function ScannerScreen({
  title,
  scanner,
  viewfinderColor = 'text',
  headerAction,
  children,
}: Readonly<ScannerScreenProps>) {
  const { t } = useTranslation();
  const { camera, display } = useServices();
  const permission = useCameraPermission();
  const isActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const headerHeight = useHeaderHeight();
  const hasProblem = permission === 'denied' || hasMountError;
  const isCameraOn = isActive && permission === 'granted' && !hasMountError;

  useEffect(() => (isCameraOn ? display.keepAwake() : undefined), [display, isCameraOn]);

  const headerActions = (
    <XStack alignItems="center" gap="$sm">
      {headerAction}
      <IconButton
        role="switch"
        icon="flashlight-on"
        label={t('staff.scanner.torch')}
        isChecked={isTorchOn}
        isDisabled={!isCameraOn}
        fill={isTorchOn ? 'text' : 'surface'}
        color={isTorchOn ? 'background' : 'text'}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </XStack>
  );

  return (
    <Theme name="dark">
      {isActive && <StatusBar style="light" />}
      <StackScreen title={title} headerAction={headerActions} hasFloatingHeader>
        <YStack position="absolute" inset={0} pointerEvents="none">
          {isCameraOn && (
            <camera.ScannerView
              isTorchOn={isTorchOn}
              onScan={scanner.handleFrame}
              onMountError={() => setHasMountError(true)}
            />
          )}
          <EdgeFade edge="top" height={headerHeight * 2} />
        </YStack>
        <YStack flex={1} minHeight={96} marginTop={headerHeight}>
          {hasProblem ? (
            <CameraProblem
              isDenied={permission === 'denied'}
              onRetry={() => setHasMountError(false)}
            />
          ) : (
            <Viewfinder color={viewfinderColor} />
          )}
        </YStack>
        <HasCameraProblemContext value={hasProblem}>{children}</HasCameraProblemContext>
      </StackScreen>
    </Theme>
  );
}
