import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../components';
import { createThemedStyles, radius, spacing } from '../theme';
import type { TabParamList } from './routes';

const MAX_LABEL_SCALE = 1.3;

const tabIcons: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Lots: { active: 'map-marker', inactive: 'map-marker-outline' },
  Trip: { active: 'sign-direction', inactive: 'sign-direction' },
  Air: { active: 'weather-windy', inactive: 'weather-windy' },
  News: { active: 'newspaper-variant', inactive: 'newspaper-variant-outline' },
  More: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tabs.${name}`);
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textMuted';

        function selectTab() {
          // Lists listen to this event to scroll to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) {
            navigation.navigate(name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isActive}
            onPress={selectTab}
            style={styles.tab}
          >
            {isActive && <View style={styles.indicator} />}
            <Icon name={tabIcons[name][isActive ? 'active' : 'inactive']} size={26} color={color} />
            <Text variant="tabLabel" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 20,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
