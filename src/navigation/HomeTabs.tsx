import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Menu from 'lucide-react-native/icons/menu';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, usePageMargin, type Glyph } from '../components';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { MyStuffScreen } from '../screens/my-stuff/MyStuffScreen';
import { colors, space, textStyles } from '../theme';
import { RestsOutOfView } from './RestsOutOfView';
import type { HomeTabParams } from './types';

const BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator<HomeTabParams>();

function tab(title: string, glyph: Glyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon glyph={glyph} size={22} color={focused ? 'action' : 'inkFaint'} />,
  };
}

export function HomeTabs(): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = usePageMargin() - space.edge;
  return (
    <Tabs.Navigator
      // The tab bar already keeps these screens clear of the home bar.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
          <RestsOutOfView>{children}</RestsOutOfView>
        </SafeAreaInsetsContext>
      )}
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.inkFaint,
        tabBarLabelStyle: textStyles.tag,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: space.xs, paddingHorizontal },
      }}
    >
      <Tabs.Screen name="Events" component={EventsScreen} options={tab('Events', PartyPopper)} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} options={tab('Calendar', CalendarDays)} />
      <Tabs.Screen name="MyStuff" component={MyStuffScreen} options={tab('My Stuff', CircleUserRound)} />
      <Tabs.Screen name="More" component={MoreScreen} options={tab('More', Menu)} />
    </Tabs.Navigator>
  );
}
