import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { type ColorName, useTheme } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color that comes from data, such as a route's. Overrides `color`. */
  customColor?: string;
}

/** Hidden from screen readers: the enclosing element carries the label. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      testID={`icon-${name}`}
      name={name}
      size={size}
      color={customColor ?? colors[color]}
    />
  );
}
