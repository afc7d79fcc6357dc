import { createContext, useContext } from 'react';

import { palettes, type Palette, type ThemeName } from './palettes';

export type Theme = { name: ThemeName; colors: Palette };

export const ThemeScope = createContext<Theme>({ name: 'light', colors: palettes.light });

export const useTheme = (): Theme => useContext(ThemeScope);
