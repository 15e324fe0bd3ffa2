import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

/** Passes every prop on, because on Android a scroll view renders itself as this one's child. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
