import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type IconName, ListRow, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, fixedColors, radius, shadows } from '../../../theme';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 160;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, slideStyle]} />
    </View>
  );
}

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ icon, title, description, isOn, onChange }: SwitchRowProps) {
  const { haptics } = useServices();

  function toggleSwitch() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={title}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={toggleSwitch}
    >
      <View aria-hidden>
        <ListRow
          icon={icon}
          title={title}
          subtitle={description}
          trailing={<SwitchTrack isOn={isOn} />}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 51,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.marker,
  },
}));
