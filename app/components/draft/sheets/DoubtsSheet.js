import { doubtedSubjects, eventFieldSchemas } from '@weekly-timetable/core';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import Text from '../../ui/Text';
import DoubtedSubject from './DoubtedSubject';
import { useSave } from '../useSave';

const titleProblem = (title) => eventFieldSchemas.title.safeParse(title).error?.issues[0].message;

/** The subjects in doubt when the sheet opened, so that none vanishes as it is unchecked. */
function useDoubtedSubjects(preview, fromId) {
  const [doubted] = useState(() => doubtedSubjects(preview, fromId));
  return useMemo(
    () =>
      doubted.flatMap(({ key, ids }) => {
        const subject = preview.subjects.find((each) => each.key === key);
        const shown = subject?.entries.filter(({ row }) => ids.includes(row.id));
        return shown?.length ? [{ ...subject, shown }] : [];
      }),
    [doubted, preview],
  );
}

/** Every doubt about a photo on one sheet. Closing it keeps the titles typed and settles nothing. */
export default function DoubtsSheet({ preview, saves, fromId, onEditRow, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const save = useSave();
  const subjects = useDoubtedSubjects(preview, fromId);
  // Each subject holds its own text, so a keystroke redraws the sheet only to block its button.
  const titles = useRef({});
  const [problems, setProblems] = useState({});
  const noteTitle = useCallback((key, title) => {
    titles.current[key] = title;
    const problem = titleProblem(title);
    setProblems((now) => (now[key] === problem ? now : { ...now, [key]: problem }));
  }, []);
  const problemOf = ({ key, shown }) => shown.some(({ checked }) => checked) && problems[key];

  function keep(seen = {}) {
    const renames = subjects.flatMap(({ key, title, entries }) => {
      const next = titles.current[key] ?? title;
      if (next === title || problems[key]) return [];
      return [{ ids: entries.map(({ row }) => row.id), title: next }];
    });
    if (renames.length || Object.keys(seen).length) {
      dispatch(draftCorrected({ type: 'confirm', renames, seen }));
    }
  }
  function accept() {
    const entries = subjects.flatMap(({ shown }) => shown).filter(({ checked }) => checked);
    keep(Object.fromEntries(entries.map(({ row, doubts }) => [row.id, doubts])));
    onClose();
    if (saves) save();
  }
  function close() {
    keep();
    onClose();
  }
  function editRow(id) {
    keep();
    onEditRow(id);
  }

  const isBlocked = subjects.some(problemOf) || (saves && Boolean(preview.blocker));
  return (
    <Sheet
      title={t('draft.doubts.title')}
      onClose={close}
      footer={
        <Button
          label={t(saves ? 'draft.doubts.save' : 'draft.doubts.right')}
          disabled={isBlocked}
          onPress={accept}
        />
      }
    >
      <Text size="small" color="muted">
        {t(subjects.length ? 'draft.doubts.help' : 'draft.doubts.none')}
      </Text>
      {subjects.map((subject) => (
        <DoubtedSubject
          key={subject.key}
          subject={subject}
          problem={problemOf(subject)}
          onEditRow={editRow}
          onTitle={noteTitle}
        />
      ))}
    </Sheet>
  );
}
