import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Blocks from 'lucide-react-native/icons/blocks';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Heart from 'lucide-react-native/icons/heart';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { CatalogScreen } from '@/screens/Catalog/CatalogScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { StatsScreen } from '@/screens/Stats/StatsScreen';
import { VaultScreen } from '@/screens/Vault/VaultScreen';
import { fontFamilies } from '@/theme/typography';
import type { TabParamList } from '@/types/navigation';

import { renderScreenLayout } from './screenLayout';

const TAB_BAR_HEIGHT_POINTS = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, focused }) => (
      <Icon size={24} color={color} strokeWidth={focused ? 2.6 : 1.8} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar's height is fixed, as in the platforms' own tab bars.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT_POINTS + bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name="Catalog" component={CatalogScreen} options={createTabOptions(Blocks)} />
      <Tab.Screen name="Vault" component={VaultScreen} options={createTabOptions(Heart)} />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(RotateCcwClock)}
      />
      <Tab.Screen name="Stats" component={StatsScreen} options={createTabOptions(ChartColumn)} />
    </Tab.Navigator>
  );
}
