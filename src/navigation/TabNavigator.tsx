import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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

import { createTabOptions } from './createTabOptions';
import { renderScreenLayout } from './screenLayout';

const TAB_BAR_HEIGHT_POINTS = 60;

const Tab = createBottomTabNavigator<TabParamList>();

const CATALOG_OPTIONS = createTabOptions('Catalog', Blocks);
const VAULT_OPTIONS = createTabOptions('Vault', Heart);
const HISTORY_OPTIONS = createTabOptions('History', RotateCcwClock);
const STATS_OPTIONS = createTabOptions('Stats', ChartColumn);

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
      <Tab.Screen name="Catalog" component={CatalogScreen} options={CATALOG_OPTIONS} />
      <Tab.Screen name="Vault" component={VaultScreen} options={VAULT_OPTIONS} />
      <Tab.Screen name="History" component={HistoryScreen} options={HISTORY_OPTIONS} />
      <Tab.Screen name="Stats" component={StatsScreen} options={STATS_OPTIONS} />
    </Tab.Navigator>
  );
}
