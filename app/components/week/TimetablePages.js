import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/theme';
import { selectDrawnAhead } from '../../store/switcher';
import { selectActiveTimetable } from '../../store/timetables';
import TimetablePage from './TimetablePage';

/** The active timetable, and behind it those that may be switched to next. */
export default function TimetablePages() {
  const { colors } = useTheme();
  const active = useSelector(selectActiveTimetable);
  const ahead = useDeferredValue(useSelector(selectDrawnAhead));
  const pages = ahead.includes(active)
    ? ahead
    : [...ahead.filter(({ id }) => id !== active.id), active];
  return (
    <View style={styles.pages}>
      {pages.map((timetable) => (
        <View
          key={timetable.id}
          aria-hidden={timetable !== active}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
            timetable !== active && styles.behind,
          ]}
        >
          <TimetablePage timetable={timetable} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  // Covered rather than transparent, so that it is painted ahead too.
  behind: { zIndex: -1 },
});
