import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertHandler } from '../alerts/AlertHandler';
import { LotDetailScreen } from '../screens/lots/detail/LotDetailScreen';
import { AboutScreen } from '../screens/more/about/AboutScreen';
import { FeedbackScreen } from '../screens/more/feedback/FeedbackScreen';
import { NotificationsScreen } from '../screens/more/notifications/NotificationsScreen';
import { VanpoolsScreen } from '../screens/more/vanpools/VanpoolsScreen';
import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { MapPickerScreen } from '../screens/places/MapPickerScreen';
import { PlaceSearchScreen } from '../screens/places/PlaceSearchScreen';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';
import { createNavigationTheme } from './navigationTheme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { splash } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    splash.hide();
  }

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : undefined }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LotDetail" component={LotDetailScreen} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="MapPicker" component={MapPickerScreen} />
        <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Vanpools" component={VanpoolsScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      {isReady && <AlertHandler />}
    </NavigationContainer>
  );
}
