import { differIn, suggestSubjects } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../util/joinParts';
import Chip from '../ui/Chip';
import ChipStrip from '../ui/ChipStrip';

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
    <ChipStrip role="group" label={t('timetables.fill.subjects')}>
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
    </ChipStrip>
  );
}
