import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: one labeled accessibility element that dims when pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
