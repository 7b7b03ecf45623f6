import { nextProblem } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { draftCorrected, selectOpenSheet, selectPreview, sheetOpened } from '../../store/draft';

function toggled(selection, ids) {
  const next = new Set([...selection, ...ids]);
  if (next.size === selection.length) for (const id of ids) next.delete(id);
  return [...next];
}

/** What the rows, the week and the photo share, so that a choice in one shows in the others. */
export function useDraftView(preview) {
  const { dispatch, getState } = useStore();
  const sheet = useSelector(selectOpenSheet);
  const [wanted, show] = useState(0);
  const [focusId, setFocusId] = useState(null);
  const [selection, setSelection] = useState(null);
  const shown = preview.included.includes(wanted) ? wanted : preview.included[0];
  const subjects = useMemo(
    () => preview.subjects.filter(({ timetable }) => timetable === shown),
    [preview, shown],
  );
  const entries = useMemo(() => subjects.flatMap((subject) => subject.entries), [subjects]);
  const markedIds = useMemo(() => selection ?? (focusId ? [focusId] : []), [selection, focusId]);

  const open = (next) => dispatch(sheetOpened(next));
  const toggle = (ids) => setSelection(toggled(selection, ids));
  /** While rows are being selected, a tap anywhere selects; at other times it does `otherwise`. */
  const press = (ids, otherwise) => (selection ? toggle(ids) : otherwise());
  const editRow = useCallback(
    (id, back) => {
      setFocusId(id);
      dispatch(sheetOpened({ type: 'row', ids: [id], back }));
    },
    [dispatch],
  );
  const pressRow = useCallback(
    (id) => (selection ? setSelection(toggled(selection, [id])) : editRow(id)),
    [selection, editRow],
  );

  function showNextProblem(afterId) {
    // Read from the store, because the correction just made may have cleared other rows too.
    const { row, state } = nextProblem(selectPreview(getState()), afterId) ?? {};
    if (!row) return open(null);
    // Errors are fixed one by one, but doubts about a photo are quicker to judge all together.
    if (state === 'check' && row.reading) return open({ type: 'doubts' });
    show(row.timetable);
    editRow(row.id);
  }

  /** Makes lessons of unused text. One that needs anything more opens in the row editor. */
  function addUnused(rows) {
    const keys = rows.map(({ reading }) => reading.key);
    dispatch(draftCorrected({ type: 'addUnused', keys }));
    const added = selectPreview(getState()).entries.filter(({ row }) =>
      keys.includes(row.reading?.key),
    );
    const unfinished = added.find(({ state }) => state === 'fix' || state === 'check');
    if (unfinished && rows.length === 1) editRow(unfinished.row.id, sheet);
    else setFocusId(added[0].row.id);
  }

  return {
    shown,
    subjects,
    entries,
    focusId,
    markedIds,
    selecting: selection !== null,
    sheet,
    open,
    show,
    setSelection,
    toggle,
    showNextProblem,
    addUnused,
    editThenReturn: (id) => editRow(id, { ...sheet, fromId: id }),
    pressRow,
    // The first tap on a block or a box finds its row; the second edits it.
    pick: (id) => press([id], () => (focusId === id ? editRow(id) : setFocusId(id))),
    pressSubject(subject) {
      const ids = subject.entries.map(({ row }) => row.id);
      press(ids, () => open({ type: 'subject', ids }));
    },
    addAt: (slot) => press([], () => open({ type: 'add', slot })),
  };
}
