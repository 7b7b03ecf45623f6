import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GAP, useTheme } from '../../context/theme';
import { loaded } from '../../util/loaded';
import Notice from './Notice';

let deferred;

export const loadDeferred = async () => (deferred ??= await loaded(import('../../deferred')));

function Loading({ onLoad }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) loadDeferred().then(onLoad, () => setHasFailed(true));
  }, [hasFailed, onLoad]);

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
 * The component `name` of app/deferred.js. Unlike with `React.lazy`, a failed load can be tried
 * again in place, and once the module has arrived the component is drawn at once.
 */
export const lazy = (name, Waiting = Loading) =>
  function Lazy(props) {
    const [module, setModule] = useState(deferred);
    if (!module) return <Waiting {...props} onLoad={setModule} />;
    const Component = module[name];
    return <Component {...props} />;
  };

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: GAP },
});
