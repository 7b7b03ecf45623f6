import { differIn, pick, suggestSubjects } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { joinParts } from '../../util/joinParts';
import Chip from '../ui/Chip';

const MOST_SHOWN = 12;
const TAKEN = ['title', 'location', 'teacher', 'color'];

/** Subjects that the timetable already has. One tap takes the name, colour and room. */
export default function SubjectSuggestions({ events, form, onPick }) {
  const { t } = useTranslation();
  const subjects = suggestSubjects(events, form.title)
    .filter((subject) => differIn(subject, form, TAKEN))
    .slice(0, MOST_SHOWN);
  if (!subjects.length) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {subjects.map((subject) => {
        const label = joinParts(subject.title, subject.location);
        return (
          <Chip
            key={subject.id}
            label={label}
            aria-label={t('editor.useSubject', { subject: label })}
            dot={subject.color}
            onPress={() => onPick(pick(subject, TAKEN))}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginTop: -8 },
  chips: { gap: 8 },
});
