import { DarkTheme, DefaultTheme, createStaticNavigation } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useMemo } from 'react';
import { loadDeferred } from '../components/ui/lazy';
import { useTheme } from '../context/theme';
import { i18n } from '../util/i18n';
import { afterLaunch, finishLaunch } from '../util/launch';
import { RootStack } from './routes';

const StaticNavigation = createStaticNavigation(RootStack);

// This makes a browser's Back button work while every screen keeps the same address. Links that
// carry data are opened by their own feature.
const LINKING = {
  enabled: true,
  prefixes: [],
  getInitialURL: () => null,
  getStateFromPath: () => undefined,
  getPathFromState: () => '/',
};

const DOCUMENT_TITLE = { formatter: () => i18n.t('appName') };

function onReady() {
  hideAsync();
  finishLaunch();
  // If it fails, the screen that needs it tries again and says so.
  afterLaunch(() => loadDeferred().catch(() => {}));
}

export default function Navigation(props) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, border, onBackground: text } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary, background, border, text, card: background },
    };
  }, [colors, isDark]);
  return (
    <StaticNavigation
      theme={theme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
      {...props}
    />
  );
}
