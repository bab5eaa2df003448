import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {PropsWithChildren} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Glyph, type GlyphName} from '../components/Glyph';
import {useRecentLogs} from '../hooks/log';
import {useWarningNotices} from '../hooks/useWarningNotices';
import {useActiveWindrowIds} from '../hooks/windrows';
import {CompostStoreScreen} from '../screens/compostStore/CompostStoreScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {RawStoreScreen} from '../screens/rawStore/RawStoreScreen';
import {OverviewScreen} from '../screens/windrows/overview/OverviewScreen';
import {usePalette} from '../theme/usePalette';
import type {TabRoutes} from '../types/routes';
import {SiteStrip} from './SiteStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBarHeight = 60;

const tab = (title: string, icon: GlyphName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused}) => (
    <Glyph
      name={icon}
      colour={focused ? 'primaryText' : 'secondaryText'}
      size={26}
    />
  ),
});

/** The tab bar already clears the phone's lower edge, so a tab's content need not. */
const AboveTabBar = ({children}: PropsWithChildren) => (
  <SafeAreaInsetsContext value={{...useSafeAreaInsets(), bottom: 0}}>
    {children}
  </SafeAreaInsetsContext>
);

export const HomeTabs = () => {
  const {secondaryText} = usePalette();
  const {bottom} = useSafeAreaInsets();
  useRecentLogs(useActiveWindrowIds());
  useWarningNotices();
  return (
    <>
      <SiteStrip />
      <Tabs.Navigator
        screenLayout={({children}) => <AboveTabBar>{children}</AboveTabBar>}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: secondaryText,
          tabBarLabelStyle: {fontSize: 12},
          tabBarStyle: {height: tabBarHeight + bottom},
        }}>
        <Tabs.Screen
          name="Windrows"
          component={OverviewScreen}
          options={tab('Windrows', 'landscape')}
        />
        <Tabs.Screen
          name="RawStore"
          component={RawStoreScreen}
          options={tab('Raw store', 'forest')}
        />
        <Tabs.Screen
          name="CompostStore"
          component={CompostStoreScreen}
          options={tab('Compost store', 'compost')}
        />
        <Tabs.Screen
          name="More"
          component={MoreScreen}
          options={tab('More', 'menu')}
        />
      </Tabs.Navigator>
    </>
  );
};
