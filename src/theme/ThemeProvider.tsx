import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { ThemeContext, themes } from './theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector((state) => state.settings.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
