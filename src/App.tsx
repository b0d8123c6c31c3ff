import '@/i18n';

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/Toast';
import { usePendingLink } from '@/hooks/usePendingLink';
import { useStoredState } from '@/hooks/useStoredState';
import { AppNavigation } from '@/navigation/AppNavigation';
import { AccountProvider } from '@/providers/AccountProvider';
import { BackgroundTasks } from '@/providers/BackgroundTasks';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { ServicesContext } from '@/services/ServicesContext';
import type { AppServices } from '@/services/types';
import { useSessionStore } from '@/stores/session';
import { fontAssets } from '@/theme/typography';

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: Readonly<AppProps>) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialIcons.font });
  const isRestored = useStoredState(services);
  const pendingLink = usePendingLink(services);
  const userId = useSessionStore((state) => state.session?.user.id);
  if (!isRestored || (!areFontsLoaded && !fontError)) return null;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <AccountProvider key={userId} userId={userId}>
            <AppNavigation {...pendingLink} />
            {userId && <BackgroundTasks />}
            {children}
          </AccountProvider>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
