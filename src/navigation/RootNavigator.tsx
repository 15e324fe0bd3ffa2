import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { LotDetailScreen } from '../screens/lots/detail/LotDetailScreen';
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

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => splash.hide()}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : undefined }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LotDetail" component={LotDetailScreen} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="MapPicker" component={MapPickerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
