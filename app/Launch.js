import { hideAsync } from 'expo-splash-screen';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import App from './App';
import Notice from './components/ui/Notice';
import { GAP } from './context/theme';
import { getAppStore } from './store';
import { applyLanguage, i18n } from './util/i18n';

/** Shows nothing, and so leaves the splash screen up, until stored data is loaded. */
export default function Launch() {
  const [{ store, failed }, setOutcome] = useState({});
  useLayoutEffect(() => {
    getAppStore().then(
      (opened) => setOutcome({ store: opened }),
      () => {
        applyLanguage('system');
        setOutcome({ failed: true });
        hideAsync();
      },
    );
  }, []);

  if (store) return <App store={store} />;
  if (!failed) return null;
  return (
    <View style={styles.failure}>
      <Notice tone="error" message={i18n.t('storage.unavailable')} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', padding: GAP },
});
