import { nextProblem } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectReview } from '../../store/draft';

function toggled(selection, ids) {
  const hasAll = ids.every((id) => selection.includes(id));
  return hasAll
    ? selection.filter((id) => !ids.includes(id))
    : [...new Set([...selection, ...ids])];
}

const editing = (id) => ({ focusId: id, sheet: { type: 'row', ids: [id] } });

/** What the rows, the week and the photo share, so that a choice in one shows in the others. */
export function useReviewView(review) {
  const store = useStore();
  const [state, setState] = useState({ wanted: 0, focusId: null, selection: null, sheet: null });
  const { wanted, focusId, selection, sheet } = state;
  const shown = review.included.includes(wanted) ? wanted : review.included[0];
  const subjects = useMemo(
    () => review.subjects.filter(({ timetable }) => timetable === shown),
    [review, shown],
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
      const row = nextProblem(selectReview(store.getState()), afterId)?.row;
      setState((now) => ({
        ...now,
        ...(row ? { wanted: row.timetable, ...editing(row.id) } : { sheet: null }),
      }));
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
