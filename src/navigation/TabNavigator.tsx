import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AirScreen } from '../screens/air/AirScreen';
import { LotsScreen } from '../screens/lots/LotsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Lots" component={LotsScreen} />
      <Tab.Screen name="Trip" component={TripScreen} />
      <Tab.Screen name="Air" component={AirScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
