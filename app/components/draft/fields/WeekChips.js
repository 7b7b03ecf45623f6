import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../ui/Chip';
import { describeWeeks } from '../dateWording';

/** The weeks of a rotation that a lesson is in. Null is every week. */
export default function WeekChips({ count, weeks, onChange }) {
  const { t } = useTranslation();
  const all = Array.from({ length: count }, (_, index) => index + 1);
  function toggle(week) {
    const next = all.filter((each) => (each === week) !== Boolean(weeks?.includes(each)));
    // Of two weeks, a tap on the other one moves the lesson there.
    if (count === 2) onChange([week]);
    else onChange(next.length % count ? next : null);
  }

  return (
    <View role="group" aria-label={t('fields.weeks')} style={styles.chips}>
      <Chip label={t('draft.dates.everyWeek')} selected={!weeks} onPress={() => onChange(null)} />
      {all.map((week) => (
        <Chip
          key={week}
          label={describeWeeks({ weeks: [week] })}
          selected={Boolean(weeks?.includes(week))}
          onPress={() => toggle(week)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
