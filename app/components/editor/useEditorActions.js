import { useNavigation } from '@react-navigation/native';
import { isEmptyChange } from '@weekly-timetable/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useChoose } from '../../context/choices';
import { selectTimetable } from '../../store/timetables';
import { showWeek } from '../common/showWeek';
import { useCommitEdit } from '../common/useCommitEdit';

/** How both editors end: by saving a change or deleting events, and returning to Week. */
export function useEditorActions(timetable, editor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const commit = useCommitEdit();
  const store = useStore();

  function finish(change, message = t('editor.saved')) {
    // An event can be deleted while a question is open. The form then stays, and says so.
    const { events } = selectTimetable(store.getState(), timetable.id) ?? timetable;
    if (change.update?.some(({ id }) => !events.some((event) => event.id === id))) return;
    const edit = { changes: { [timetable.id]: change } };
    if (!isEmptyChange(change) && !commit(edit, message)) return;
    editor.markSaved();
    showWeek(navigation);
  }

  /** `scopes` are the `{ label, events }` to offer. */
  async function confirmDelete(scopes) {
    const name = scopes[0].events[0].title;
    const events = await choose({
      title: t('editor.deleteTitle', { name }),
      options: scopes.map(({ label, events: value }) => ({
        label,
        value,
        icon: Trash,
        danger: true,
      })),
      cancelLabel: t('actions.cancel'),
    });
    if (events) finish({ remove: events.map(({ id }) => id) }, t('actions.deleted', { name }));
  }

  return { finish, confirmDelete };
}
