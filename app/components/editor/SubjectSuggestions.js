import { differIn, suggestSubjects } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../util/joinParts';
import Chip from '../ui/Chip';

const MOST_SHOWN = 12;

const takenFrom = ({ title, location, teacher = '', color }) => ({
  title,
  location,
  teacher,
  color,
});

/** Subjects that the timetable already has. One tap takes the name, colour, room and teacher. */
export default function SubjectSuggestions({ events, form, onPick }) {
  const { t } = useTranslation();
  const subjects = suggestSubjects(events, form.title)
    .map(takenFrom)
    .filter((subject) => differIn(subject, form, Object.keys(subject)))
    .slice(0, MOST_SHOWN);
  if (!subjects.length) return null;

  return (
    <View style={styles.chips}>
      {subjects.map((subject) => {
        const label = joinParts(subject.title, subject.location);
        return (
          <Chip
            key={subject.title}
            label={form.title ? label : subject.title}
            aria-label={t('editor.useSubject', { subject: label })}
            dot={subject.color}
            onPress={() => onPick(subject)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
