import {
  cleanText,
  eventSchema,
  fieldProblems,
  findSubject,
  groupBy,
  lessonsInCell,
  pick,
  subjectKey,
  toggleLesson,
} from '@weekly-timetable/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../../context/theme';
import { describeProblem } from '../../../util/i18n/describeError';
import { joinParts } from '../../../util/joinParts';
import { newId } from '../../../util/newId';
import Chip from '../../ui/Chip';
import ChipStrip from '../../ui/ChipStrip';
import FieldPair from '../../ui/FieldPair';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import TextField from '../../ui/TextField';
import CellGrid from './CellGrid';
import WeekChoice from './WeekChoice';

const NOTHING_TYPED = { title: '', location: '' };
const SUBJECT_FIELDS = ['title', 'location', 'teacher', 'color'];
const keyOf = ({ title, location }) => `${subjectKey(title)} ${location}`;

/** What is typed is the subject until its first cell is tapped. It then becomes a chip, and the fields are free for the next. */
export default function LessonFill({ timetable, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [picked, setPicked] = useState(null);
  const [chosenWeek, setWeek] = useState(null);
  const [wasEmptyHanded, setEmptyHanded] = useState(false);
  const week = chosenWeek <= timetable.rotation?.weeks ? chosenWeek : null;

  const title = cleanText(typed.title);
  const location = cleanText(typed.location);
  const known = title ? findSubject(timetable.events, title) : picked;
  const isTyping = Boolean(title || (picked && location));
  const subject = isTyping
    ? {
        ...NOTHING_TYPED,
        title,
        ...(known && pick(known, SUBJECT_FIELDS)),
        ...(location && { location }),
      }
    : picked;
  const problems = fieldProblems(eventSchema, { ...typed, title: title || '-' });
  const weekly = timetable.events.filter(({ date }) => !date);
  const subjects = [...groupBy([...weekly, ...(picked ? [picked] : [])], keyOf).values()]
    .map(([first]) => first)
    .reverse();

  function choose(next) {
    setPicked(pick(next, SUBJECT_FIELDS));
    setTyped(NOTHING_TYPED);
    setEmptyHanded(false);
  }

  function tapCell(cell) {
    if (problems.title || problems.location) return;
    Keyboard.dismiss();
    if (!subject) {
      const [lesson] = lessonsInCell(timetable, cell, week);
      return lesson ? choose(lesson) : setEmptyHanded(true);
    }
    const change = toggleLesson(timetable, subject, cell, week, newId);
    choose(change.add[0] ?? subject);
    onChange(change);
  }

  const field = (name, label) => ({
    label,
    value: typed[name],
    error: describeProblem(name, problems[name]),
    onChangeText: (text) => setTyped({ ...typed, [name]: text }),
  });
  return (
    <>
      <FieldPair>
        <TextField
          {...field('title', t('timetables.fill.subject'))}
          placeholder={t('timetables.fill.subjectExample')}
        />
        <TextField
          {...field('location', t('fields.location'))}
          placeholder={t('editor.optional')}
        />
      </FieldPair>
      {subjects.length && !isTyping ? (
        <ChipStrip label={t('timetables.fill.subjects')}>
          {subjects.map((each) => (
            <Chip
              key={keyOf(each)}
              role="radio"
              label={joinParts(each.title, each.location)}
              dot={each.color}
              selected={Boolean(picked) && keyOf(each) === keyOf(picked)}
              onPress={() => choose(each)}
            />
          ))}
        </ChipStrip>
      ) : (
        <Text size="small" color="muted" aria-live="polite" style={styles.hint}>
          {isTyping
            ? t('timetables.fill.tapCells', { name: subject.title })
            : t('timetables.fill.typeFirst')}
        </Text>
      )}
      <CellGrid timetable={timetable} week={week} onPress={tapCell} />
      {wasEmptyHanded && !isTyping ? <Notice message={t('timetables.fill.chooseFirst')} /> : null}
      <WeekChoice timetable={timetable} week={week} onChoose={setWeek} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the chips that take its place, so that the cells do not move between two taps.
  hint: { minHeight: TOUCH_SIZE },
});
