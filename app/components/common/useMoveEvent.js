import { isEmptyChange, moveScopes } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectTimetable } from '../../store/timetables';
import { newId } from '../../util/newId';
import { useChooseScope } from './useChooseScope';
import { useCommitEdit } from './useCommitEdit';

/**
 * `await move(timetableId, occurrence, { date, startMin, endMin })` asks the editor's question of
 * scope, makes the change with Undo, and resolves to whether it did.
 */
export function useMoveEvent() {
  const { t } = useTranslation();
  const store = useStore();
  const chooseScope = useChooseScope();
  const commit = useCommitEdit();

  return async (timetableId, occurrence, place) => {
    const timetable = selectTimetable(store.getState(), timetableId);
    const event = timetable?.events.find(({ id }) => id === occurrence.eventId);
    if (!event) return false;
    const scopes = moveScopes(timetable, occurrence, place, newId);
    const about = { timetable, event, date: occurrence.originalDate };
    const change = await chooseScope.forSaving(scopes, about);
    if (!change || isEmptyChange(change)) return false;
    return commit({ changes: { [timetableId]: change } }, t('editor.moved'));
  };
}
