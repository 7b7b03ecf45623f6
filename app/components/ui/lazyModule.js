import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, useTheme } from '../../context/theme';
import Notice from './Notice';

function Loading({ load, onLoad }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) load().then(onLoad, () => setHasFailed(true));
  }, [hasFailed, load, onLoad]);

  const retry = { label: t('actions.retry'), onPress: () => setHasFailed(false) };
  return (
    <View style={styles.loading}>
      {hasFailed ? (
        <Notice tone="error" message={t('errors.notLoaded')} action={retry} />
      ) : (
        <ActivityIndicator color={colors.primary} aria-label={t('loading')} />
      )}
    </View>
  );
}

/**
 * Components that the first screen does not wait for. Unlike with `React.lazy`, a failed load can
 * be tried again in place, and a component whose module has arrived is drawn at once.
 */
export function lazyModule(importModule) {
  let loaded;
  const load = async () => (loaded ??= await importModule());
  const component = (name, Waiting = Loading) =>
    function Lazy(props) {
      const [module, setModule] = useState(loaded);
      if (!module) return <Waiting {...props} load={load} onLoad={setModule} />;
      const Component = module[name];
      return <Component {...props} />;
    };
  return { load, component };
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: GAP },
});
