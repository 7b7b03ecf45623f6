import { findRemovedDate, stillMissing } from '@weekly-timetable/core';
import { i18n } from '../../util/i18n';
import { describeError } from '../../util/i18n/describeError';
import { formatDate } from '../../util/time/format';
import { toastDismissed, toastShown } from '../toast';

export function announceRefusal(timetable, { event }, code) {
  const name = timetable.events.find(({ id }) => id === event?.id)?.title ?? timetable.name;
  const reason = describeError({ code }, 'family');
  return toastShown({ message: i18n.t('family.refused', { name, reason }), isError: true });
}

function describeVanished(before, after) {
  const { name } = after;
  const remaining = new Set(after.events.map(({ id }) => id));
  const gone = before.events.filter(({ id }) => !remaining.has(id));
  if (gone.length === 1) return i18n.t('family.vanished.event', { name, title: gone[0].title });
  if (gone.length) return i18n.t('family.vanished.events', { name, number: gone.length });
  const { title, date } = findRemovedDate(before, after) ?? {};
  if (date) return i18n.t('family.vanished.date', { name, title, date: formatDate(date) });
  return after.hideWeekend && !before.hideWeekend && i18n.t('family.vanished.weekend', { name });
}

/** Says when another member's edit takes something off the screen, which is easy to miss. */
export const announceVanished = (before, after) => (dispatch, getState) => {
  const message = describeVanished(before, after);
  const { toast } = getState();
  // The user's own Undo, or an error, matters more. Family lists the change in any case.
  if (message && !toast?.undo && !toast?.isError) dispatch(toastShown({ message }));
};

/** Once another member has restored what this device deleted, Undo would add it a second time. */
export const withdrawStaleUndo = (before, after) => (dispatch, getState) => {
  const deleted = getState().toast?.undo?.changes[after.id]?.add;
  if (deleted && stillMissing(deleted, after).length < stillMissing(deleted, before).length) {
    dispatch(toastDismissed());
  }
};
