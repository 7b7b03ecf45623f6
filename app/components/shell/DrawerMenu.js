import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, RADIUS, useTheme } from '../../context/theme';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';

function DrawerMenu({ entries, state, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Closed, it only lies off the screen, where a keyboard or screen reader could still reach it.
  const isClosed = useDrawerStatus() === 'closed';
  const current = state.routes[state.index].name;
  const isFirstRender = useDeferredValue(false, true);

  // It starts closed, so Week need not wait for it.
  if (isFirstRender) return null;
  return (
    <DrawerContentScrollView aria-hidden={isClosed}>
      <Text size="heading" style={styles.name}>
        {t('appName')}
      </Text>
      {entries.map(({ route, icon, labelKey }) => (
        <ListRow
          key={route}
          role="link"
          tabIndex={isClosed ? -1 : 0}
          icon={icon}
          label={t(labelKey)}
          bold={route === current}
          color={route === current ? 'primary' : 'onBackground'}
          onPress={() => {
            navigation.navigate(route);
            navigation.closeDrawer();
          }}
          style={[styles.entry, route === current && { backgroundColor: colors.primaryTint }]}
        />
      ))}
    </DrawerContentScrollView>
  );
}

// The navigator passes new props whenever any screen opens or closes above it.
export default memo(DrawerMenu, (before, after) => before.state.index === after.state.index);

const styles = StyleSheet.create({
  name: { padding: GAP },
  entry: { paddingHorizontal: GAP, borderRadius: RADIUS },
});
