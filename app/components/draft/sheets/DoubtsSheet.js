import { doubtedSubjects, eventFieldSchemas } from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { draftCorrected } from '../../../store/draft';
import Button from '../../ui/Button';
import Sheet from '../../ui/Sheet';
import Text from '../../ui/Text';
import { TYPED, useTypedFields } from '../fields/useTypedFields';
import ChoiceQuestion from '../list/ChoiceQuestion';
import Warnings from '../list/Warnings';
import DoubtedSubject from './DoubtedSubject';
import UnusedText from './UnusedText';
import { useFixGrid } from '../useFixGrid';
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

/** Every doubt about a photo or a spreadsheet on one sheet. Closing it keeps the titles typed and settles nothing. */
export default function DoubtsSheet({ draft, preview, view, saves, fromId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const save = useSave();
  const fixGrid = useFixGrid(draft);
  const subjects = useDoubtedSubjects(preview, fromId);
  const typed = useTypedFields(
    'titles',
    Object.fromEntries(subjects.map(({ key }) => [key, TYPED.text])),
  );
  const problems = Object.fromEntries(
    Object.entries(typed.changes).map(([key, title]) => [key, titleProblem(title)]),
  );
  const problemOf = ({ key, shown }) => shown.some(({ checked }) => checked) && problems[key];

  function keep(seen = {}) {
    const renames = subjects.flatMap(({ key, title, entries }) => {
      const next = typed.changes[key] ?? title;
      if (next === title || problems[key]) return [];
      return [{ ids: entries.map(({ row }) => row.id), title: next }];
    });
    typed.clear({ except: Object.keys(problems).filter((key) => problems[key] === 'tooLong') });
    if (renames.length || Object.keys(seen).length) {
      dispatch(draftCorrected({ type: 'confirm', renames, seen }));
    }
  }
  function accept() {
    const entries = subjects.flatMap(({ shown }) => shown).filter(({ checked }) => checked);
    const options = preview.choices.flatMap(({ ids }) => ids).map((id) => [id, ['choice']]);
    keep(Object.fromEntries([...options, ...entries.map(({ row, doubts }) => [row.id, doubts])]));
    onClose();
    if (saves) save();
  }
  function close() {
    keep();
    onClose();
  }
  function leaveForGrid() {
    close();
    fixGrid.onPress();
  }
  function editRow(id) {
    keep();
    view.editThenReturn(id);
  }

  const hasPageDoubts = [preview.warnings, preview.unused, preview.choices].some(
    ({ length }) => length > 0,
  );
  const saveKey = subjects.length ? 'draft.doubts.save' : 'draft.doubts.anyway';
  const isSheet = draft.source === 'sheet';
  const isBlocked = subjects.some(problemOf) || (saves && Boolean(preview.blocker));
  return (
    <Sheet
      title={t(isSheet ? 'draft.doubts.sheetTitle' : 'draft.doubts.title')}
      onClose={close}
      footer={
        <Button
          label={t(saves ? saveKey : subjects.length ? 'draft.doubts.right' : 'actions.done')}
          disabled={isBlocked}
          onPress={accept}
        />
      }
    >
      <Warnings
        isOpen
        preview={preview}
        ways={[fixGrid && { ...fixGrid, onPress: leaveForGrid }]}
      />
      <UnusedText rows={preview.unused} onAdd={view.addUnused} />
      <ChoiceQuestion preview={preview} />
      {subjects.length || !hasPageDoubts ? (
        <Text size="small" color="muted">
          {t(subjects.length ? 'draft.doubts.help' : 'draft.doubts.none')}
        </Text>
      ) : null}
      {subjects.map((subject) => (
        <DoubtedSubject
          key={subject.key}
          subject={subject}
          problem={problemOf(subject)}
          onEditRow={editRow}
          text={typed.texts[subject.key] ?? subject.title}
          onType={(text) => typed.type(subject.key, text)}
        />
      ))}
    </Sheet>
  );
}
