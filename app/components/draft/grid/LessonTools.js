import { nudgeLesson, otherTextOf, pick } from '@weekly-timetable/core';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraft, selectPreview } from '../../../store/draft';
import { joinParts } from '../../../util/joinParts';
import { formatTime } from '../../../util/time/format';
import { describeWeeks } from '../../common/dateWording';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import FieldPair from '../../ui/FieldPair';
import Stepper from '../../ui/Stepper';
import RowSheet from '../sheets/RowSheet';
import { dayOf, titleOf } from '../wording';
import Pager from './Pager';

const SIDES = ['startMin', 'endMin'];
const TOOL = { kind: 'secondary', compact: true };
const timesOf = (row) => pick(row, [...SIDES, 'period']);

/** For a lesson that the right grid still gets wrong: too short, no lesson at all, or two in one. */
export default function LessonTools({
  page,
  lessons,
  lesson,
  selection,
  correct,
  onSelect,
  onTimes,
  onAddCell,
}) {
  const { t } = useTranslation();
  const draft = useSelector(selectDraft);
  const preview = useSelector(selectPreview);
  const [isEditing, setEditing] = useState(false);
  function addAndEdit() {
    onAddCell();
    setEditing(true);
  }
  if (selection.cell)
    return <Button {...TOOL} icon={Plus} label={t('draft.grid.addLesson')} onPress={addAndEdit} />;
  if (!lesson) return null;

  const isKept = lesson.checked !== false;
  const texts = isKept ? otherTextOf(page, lesson, lessons) : [];
  const behind = lessons
    .filter((row) => selection.peers?.includes(row.id) && row.checked !== false)
    .filter((row) => JSON.stringify(timesOf(row)) !== JSON.stringify(timesOf(lesson)))
    .map(({ id }) => id);

  function stepperOf(field, side) {
    const [earlier, later] = [-1, 1].map((by) => nudgeLesson(page, lesson, side, by));
    const period = lesson.period ? t('week.period', { name: lesson.period[side] }) : '?';
    return (
      <Stepper
        key={field}
        label={t(`fields.${field}`)}
        time={lesson[field] === null ? period : formatTime(lesson[field])}
        value={0}
        least={earlier ? -1 : 0}
        most={later ? 1 : 0}
        onChange={(by) => onTimes(by < 0 ? earlier : later)}
      />
    );
  }

  return (
    <>
      <Pager
        of="lesson"
        index={lessons.indexOf(lesson)}
        count={lessons.length}
        onChange={(index) => onSelect({ id: lessons[index].id })}
      >
        {joinParts(titleOf(lesson), dayOf(lesson), describeWeeks(lesson))}
      </Pager>
      <FieldPair>
        <Button
          {...TOOL}
          icon={isKept ? X : Check}
          label={t(isKept ? 'draft.sheet.leaveOut' : 'draft.grid.keep')}
          onPress={() => correct('check', { checked: !isKept })}
        />
        <Button
          {...TOOL}
          icon={Pencil}
          label={t('draft.sheet.edit')}
          onPress={() => setEditing(true)}
        />
      </FieldPair>
      {isKept && page.table.layout !== 'list' ? (
        <FieldPair>{SIDES.map(stepperOf)}</FieldPair>
      ) : null}
      {behind.length ? (
        <Button
          {...TOOL}
          label={t('draft.sheet.wholePeriod', { count: behind.length })}
          onPress={() => correct('setTimes', { ids: behind, fields: timesOf(lesson) })}
        />
      ) : null}
      {texts.length ? (
        <Field label={t('draft.grid.otherText')}>
          <View style={styles.texts}>
            {texts.map((text) => (
              <Button
                key={text.lines[0]}
                {...TOOL}
                icon={Plus}
                label={text.title}
                aria-label={t('draft.unused.add', { name: text.title })}
                onPress={() => correct('splitRow', { id: lesson.id, text })}
                style={styles.text}
              />
            ))}
          </View>
        </Field>
      ) : null}
      {isEditing ? (
        <RowSheet
          draft={draft}
          preview={preview}
          entry={preview.entries.find(({ row }) => row.id === lesson.id)}
          onClose={() => setEditing(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  text: { maxWidth: '100%' },
});
