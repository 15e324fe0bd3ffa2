import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '../theme';

export function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const { primary, background, card, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, card, text, border, notification: error },
  };
}
