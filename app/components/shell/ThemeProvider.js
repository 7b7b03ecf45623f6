import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { THEMES, ThemeContext } from '../../context/theme';

export default function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const setting = useSelector((state) => state.settings.theme);
  const theme = THEMES[setting === 'system' ? systemScheme : setting] ?? THEMES.light;
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext.Provider>
  );
}
