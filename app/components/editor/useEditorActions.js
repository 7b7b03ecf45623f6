import { useNavigation } from '@react-navigation/native';
import { isEmptyChange } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectTimetable } from '../../store/timetables';
import { showWeek } from '../common/showWeek';
import { useChooseScope } from '../common/useChooseScope';
import { useCommitEdit } from '../common/useCommitEdit';

/** How both editors make their changes, each with Undo, and return to Week. */
export function useEditorActions(timetable, editor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseScope = useChooseScope();
  const commit = useCommitEdit();
  const store = useStore();

  function apply(change, message) {
    // An event can be deleted while a question is open. The form then stays, and says so.
    const { events } = selectTimetable(store.getState(), timetable.id) ?? timetable;
    if (change.update?.some(({ id }) => !events.some((event) => event.id === id))) return false;
    return isEmptyChange(change) || commit({ changes: { [timetable.id]: change } }, message);
  }

  function finish(change, message = t('editor.saved')) {
    if (!change || !apply(change, message)) return;
    editor.markSaved();
    showWeek(navigation);
  }

  const { edited, date } = editor.editing;
  const about = { timetable, event: edited[0], date };
  return {
    finish,
    /** For a change beside the form's own. The editor stays open if it has something to save. */
    act: editor.hasChanges ? apply : finish,
    save: async (scopes) => finish(await chooseScope.forSaving(scopes, about)),
    remove: async (scopes) =>
      finish(
        await chooseScope.forDeleting(scopes, about),
        t('actions.deleted', { name: edited[0].title }),
      ),
  };
}
