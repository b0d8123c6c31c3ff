import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { User } from '@/api/schema';
import { OtpCodeScreen } from '@/screens/sign-in/OtpCodeScreen';
import { ProfileSetupScreen } from '@/screens/sign-in/ProfileSetupScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { useSessionStore } from '@/stores/session';

import { renderScreenLayout } from './renderScreenLayout';
import { accountScreens } from './routes/account';
import { adminContentScreens } from './routes/adminContent';
import { adminOperationScreens } from './routes/adminOperations';
import { checkoutScreens } from './routes/checkout';
import { clubScreens } from './routes/club';
import { staffScreens } from './routes/staff';
import { ticketScreens } from './routes/tickets';
import { walletScreens } from './routes/wallet';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes, ScreenMap } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Returns the screens that exist for `user`. The first is the initial one. */
function selectScreens(user: User | undefined): Partial<ScreenMap<RootRoutes>> {
  if (!user) return { SignIn: SignInScreen, OtpCode: OtpCodeScreen };
  if (!user.birthDate) return { ProfileSetup: ProfileSetupScreen };
  return {
    Tabs: TabNavigator,
    ...accountScreens,
    ...checkoutScreens,
    ...clubScreens,
    ...ticketScreens,
    ...walletScreens,
    ...(user.role !== 'guest' && staffScreens),
    ...(user.role === 'admin' && { ...adminContentScreens, ...adminOperationScreens }),
  };
}

export function RootNavigator() {
  const user = useSessionStore((state) => state.session?.user);
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {Object.entries(selectScreens(user)).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
