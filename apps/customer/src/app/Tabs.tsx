import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { HomeScreen } from '../features/home/HomeScreen.tsx';
import { iconSize, sizes, space, typography, useTheme } from '../theme/index.ts';
import { haptic } from '../ui/index.ts';
import { guardScreen } from './CrashBoundary.tsx';
import { account, orders } from './parts/index.ts';
import type { TabRoutes } from './routes.ts';

// Off by default in a browser, where the keyboard would then reach the tabs that are behind.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const OrdersScreen = orders.component('OrdersScreen');
const ProfileScreen = account.component('ProfileScreen');
const RewardsScreen = account.component('RewardsScreen');

const BAR_HEIGHT = 64;

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: House,
  Orders: Package,
  Rewards: Gift,
  Profile: User,
};

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenLayout={guardScreen}
      screenListeners={{ tabPress: () => haptic('selection') }}
      screenOptions={({ route }) => {
        const Icon = ICONS[route.name];
        return {
          headerShown: false,
          title: route.name,
          tabBarIcon: ({ color }) => <Icon color={color} size={iconSize.tab} aria-hidden />,
          tabBarButtonTestID: `tab-${route.name.toLowerCase()}`,
          tabBarActiveTintColor: colors.red.text,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { ...typography.tab, fontFamily: 'System' },
          tabBarStyle: {
            height: BAR_HEIGHT + bottom,
            paddingTop: space.xs,
            paddingHorizontal: Math.max(0, (width - sizes.column) / 2),
            borderColor: colors.border,
            elevation: 0,
          },
        };
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Rewards" component={RewardsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
