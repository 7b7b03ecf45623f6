import { StyleSheet } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import ThemeProvider from './components/shell/ThemeProvider';
import TapShield from './components/ui/TapShield';
import Navigation from './screens/Navigation';

export default function App({ store, navigationRef }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
        <ThemeProvider>
          <Navigation ref={navigationRef} />
        </ThemeProvider>
        <TapShield />
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
