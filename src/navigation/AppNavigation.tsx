import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { useColors } from '@/theme/useColors';

import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { background } = useColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, card: background },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideSplashScreen}>
      <RootNavigator />
    </NavigationContainer>
  );
}
