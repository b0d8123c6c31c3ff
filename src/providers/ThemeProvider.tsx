import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { YStack } from '@/components/ui/Stack';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferences';
import { tamaguiConfig } from '@/theme/tamagui.config';

export function ThemeProvider({ children }: Readonly<{ children: ReactNode }>) {
  const { display } = useServices();
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = appearance === 'system' ? systemThemeName : appearance;

  useEffect(() => {
    display.setAppearance(appearance);
  }, [display, appearance]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <YStack flex={1} backgroundColor="$background">
        {children}
      </YStack>
    </TamaguiProvider>
  );
}
