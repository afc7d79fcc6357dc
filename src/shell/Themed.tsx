import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '../hooks/usePreference';
import { palettes } from '../theme/palettes';
import { ThemeScope, type Theme } from '../theme/theme';
import { paintWindow } from './paintWindow';

/** A change of theme redraws everything, so it is done in slices. */
export function Themed({ children }: { children: ReactNode }) {
  const choice = usePreference('theme');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useDeferredValue(choice === 'system' ? system : choice);
  const theme = useMemo<Theme>(() => ({ name, colors: palettes[name] }), [name]);
  useEffect(() => paintWindow(theme), [theme]);
  return (
    <ThemeScope value={theme}>
      {/* The status bar cannot be made red, so night vision goes without it. */}
      <StatusBar style={name === 'light' ? 'dark' : 'light'} hidden={name === 'red'} />
      {children}
    </ThemeScope>
  );
}
