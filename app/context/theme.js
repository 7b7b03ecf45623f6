import { createContext, useContext } from 'react';
import { PALETTES } from './palettes';

export const RADIUS = 10;
export const GAP = 16;
export const TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 55;
export const READABLE_WIDTH = 680;

export const THEMES = {
  light: { isDark: false, colors: PALETTES.light },
  dark: { isDark: true, colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => useContext(ThemeContext);
