import { HeaderHeightContext } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, READABLE_WIDTH, useTheme } from '../../context/theme';
import { useKeepFocusInView } from './useKeepFocusInView';

/**
 * The frame of every screen: clear of the keyboard and the system's bars, with `footer` pinned at
 * the bottom. With `fill`, the children get the whole area and do their own scrolling.
 */
export default function Screen({ title, footer, fill, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const keepFocusInView = useKeepFocusInView();
  const { left, right, bottom } = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  // The toast reads this, to stay clear of the footer's buttons.
  const reportFooter = ({ nativeEvent }) =>
    navigation.setOptions({ footerHeight: nativeEvent.layout.height });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, { marginLeft: left, marginRight: right, marginBottom: bottom }]}>
        {fill ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            {...keepFocusInView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.column, styles.footer]} onLayout={reportFooter}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', padding: GAP },
  content: { flexGrow: 1, gap: GAP },
  footer: { gap: 8, paddingTop: 8 },
});
