import {
  cellAt,
  lessonAt,
  lineOf,
  othersOfPeriod,
  readingOf,
  withSomeGrid,
} from '@weekly-timetable/core';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { draftCorrected, selectDraft } from '../../../store/draft';

const FIRST_LINE = { axis: 'columns', index: 0 };

/**
 * What the picture and the controls of Fix the grid share. Each change is a correction of the
 * draft, so its rows follow and Undo works.
 */
export function useGridTools(draft, photoId) {
  const { dispatch, getState } = useStore();
  const [chosen, setChosen] = useState({ tab: 'table' });
  // The server's reply leaves out the headings, which only a change of the grid then keeps.
  const stored = draft.pages[photoId];
  const page = useMemo(
    () => (stored.days.length ? stored : readingOf(withSomeGrid(stored.table))),
    [stored],
  );
  const lessons = draft.rows.filter(({ reading }) => reading?.photoId === photoId && reading.box);
  const lesson = lessons.find(({ id }) => id === chosen.id);
  // A cell that spans days is a row for each, and is changed as one.
  const ids = lessons
    .filter((row) => lesson && (row === lesson || lineOf(row) === lineOf(lesson)))
    .map(({ id }) => id);
  const correct = (type, input) => dispatch(draftCorrected({ type, ids, ...input }));

  return {
    page,
    lessons,
    lesson,
    // Undo or Remove may have taken the chosen line away.
    selection: chosen.axis
      ? { ...chosen, index: Math.min(chosen.index, page.table[chosen.axis].length - 1) }
      : chosen,
    correct,
    onTab: (tab) =>
      setChosen({ tab, ...{ lines: FIRST_LINE, lessons: { id: lessons[0]?.id } }[tab] }),
    onSelect: (next) => setChosen({ ...next, tab: chosen.tab }),
    onPickAt(point) {
      const picked = lessonAt(page, lessons, point);
      const cell = picked ? undefined : cellAt(page, lessons, point);
      if (picked || cell) setChosen({ tab: 'lessons', id: picked?.id, cell });
    },
    onAddCell() {
      correct('addCell', { photoId, cell: chosen.cell });
      setChosen({ tab: 'lessons', id: selectDraft(getState()).rows.at(-1).id });
    },
    onChange: (table) => dispatch(draftCorrected({ type: 'reread', photoId, ...readingOf(table) })),
    onTimes(fields) {
      // Those that shared its times before the first change may well be wrong in the same way.
      const peers = chosen.peers ?? othersOfPeriod(draft, lesson).map(({ id }) => id);
      setChosen({ ...chosen, peers });
      correct('setTimes', { fields });
    },
  };
}
