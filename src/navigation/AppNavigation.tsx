import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { PendingLink } from '@/hooks/usePendingLink';
import { useColors } from '@/theme/useColors';

import { navigationRef } from './navigationRef';
import { openDeepLink } from './openDeepLink';
import { RootNavigator } from './RootNavigator';

/** Opens `link` once the tabs exist, which is after sign-in and profile setup. */
export function AppNavigation({ link, clearLink }: Readonly<PendingLink>) {
  const { background } = useColors();
  const [hasTabs, setHasTabs] = useState(false);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: background },
  };

  useEffect(() => {
    if (!link || !hasTabs) return;
    openDeepLink(link);
    clearLink();
  }, [link, hasTabs, clearLink]);

  const detectTabs = () => setHasTabs(navigationRef.getRootState()?.routes[0]?.name === 'Tabs');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        hideSplashScreen();
        detectTabs();
      }}
      onStateChange={detectTabs}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
