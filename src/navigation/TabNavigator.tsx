import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { TicketsScreen } from '@/screens/tickets/TicketsScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';

import { renderScreenLayout } from './renderScreenLayout';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      {role === 'guest' ? (
        <Tabs.Screen name="Wallet" component={WalletScreen} />
      ) : (
        <Tabs.Screen name="Staff" component={StaffScreen} />
      )}
      <Tabs.Screen name="Tickets" component={TicketsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
