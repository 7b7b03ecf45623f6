import { nextProblem } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectPreview } from '../../store/draft';

function toggled(selection, ids) {
  const next = new Set([...selection, ...ids]);
  if (next.size === selection.length) for (const id of ids) next.delete(id);
  return [...next];
}

const editing = (id) => ({ focusId: id, sheet: { type: 'row', ids: [id] } });

/** Errors are fixed one by one, but doubts about a photo are quicker to judge all together. */
function showing(problem) {
  if (!problem) return { sheet: null };
  const { row, state } = problem;
  if (state === 'check' && row.reading) return { sheet: { type: 'doubts' } };
  return { wanted: row.timetable, ...editing(row.id) };
}

/** What the rows, the week and the photo share, so that a choice in one shows in the others. */
export function useDraftView(preview) {
  const store = useStore();
  const [state, setState] = useState({ wanted: 0, focusId: null, selection: null, sheet: null });
  const { wanted, focusId, selection, sheet } = state;
  const shown = preview.included.includes(wanted) ? wanted : preview.included[0];
  const subjects = useMemo(
    () => preview.subjects.filter(({ timetable }) => timetable === shown),
    [preview, shown],
  );
  const entries = useMemo(() => subjects.flatMap((subject) => subject.entries), [subjects]);
  const markedIds = useMemo(() => selection ?? (focusId ? [focusId] : []), [selection, focusId]);

  const actions = useMemo(() => {
    const set = (changes) => setState((now) => ({ ...now, ...changes }));
    /** While rows are being selected, a tap anywhere selects; at other times it does `otherwise`. */
    const press = (ids, otherwise) =>
      setState((now) => ({
        ...now,
        ...(now.selection ? { selection: toggled(now.selection, ids) } : otherwise(now)),
      }));
    return {
      open: (next) => set({ sheet: next }),
      show: (index) => set({ wanted: index }),
      setSelection: (ids) => set({ selection: ids }),
      toggle: press,
      editThenReturn: (id) =>
        setState((now) => ({
          ...now,
          focusId: id,
          sheet: { ...editing(id).sheet, back: { ...now.sheet, fromId: id } },
        })),
      pressRow: (id) => press([id], () => editing(id)),
      // The first tap on a block or a box finds its row; the second edits it.
      pick: (id) => press([id], (now) => (now.focusId === id ? editing(id) : { focusId: id })),
      pressSubject(subject) {
        const ids = subject.entries.map(({ row }) => row.id);
        press(ids, () => ({ sheet: { type: 'subject', ids } }));
      },
      addAt: (slot) => press([], () => ({ sheet: { type: 'add', slot } })),
    };
  }, []);

  // Read from the store, because the edit just made may have cleared other rows' problems too.
  const showNextProblem = useCallback(
    (afterId) => {
      const changes = showing(nextProblem(selectPreview(store.getState()), afterId));
      setState((now) => ({ ...now, ...changes }));
    },
    [store],
  );

  return {
    ...actions,
    showNextProblem,
    shown,
    subjects,
    entries,
    focusId,
    markedIds,
    selecting: selection !== null,
    sheet,
  };
}
