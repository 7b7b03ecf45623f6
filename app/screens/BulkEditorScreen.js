import { changeForCopies, eventsWithIds, seriesOf } from '@weekly-timetable/core';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useTimetableOption } from '../components/common/useTimetableOption';
import EventFields from '../components/editor/EventFields';
import SeriesDays from '../components/editor/SeriesDays';
import { useEditorActions } from '../components/editor/useEditorActions';
import { useEventForm } from '../components/editor/useEventForm';
import { useOpenedTimetable } from '../components/editor/useOpenedTimetable';
import { useCommitEdit } from '../components/common/useCommitEdit';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { useChoose } from '../context/choices';
import { selectTimetables } from '../store/timetables';
import { toastShown } from '../store/toast';
import { newId } from '../util/newId';

export default function BulkEditorScreen({ route }) {
  const { t } = useTranslation();
  const optionFor = useTimetableOption();
  const choose = useChoose();
  const commit = useCommitEdit();
  const dispatch = useDispatch();
  const { timetable, seriesId } = useOpenedTimetable(route.params);
  const others = useSelector(selectTimetables).filter(({ id }) => id !== timetable.id);
  // The form shows the first event, which is to be a weekly one if there is any.
  const series = seriesOf(timetable, seriesId).sort((a, b) => !b.date - !a.date);
  const editor = useEventForm(timetable, series, {
    days: [],
    carried: route.params.carried,
  });
  const { finish, remove } = useEditorActions(timetable, editor);
  const { preview, problems, canSave } = editor;

  async function copySeries() {
    const target = await choose({
      title: t('editor.copyTo'),
      message: others.length ? undefined : t('editor.nowhereToCopy'),
      options: others.map((other) => ({ ...optionFor(other), value: other })),
    });
    if (!target) return;
    const { id, name } = target;
    const events = eventsWithIds(preview.timetable, preview.ids);
    const change = changeForCopies(target, { ...preview.timetable, events }, newId);
    if (change?.add.length)
      return commit({ changes: { [id]: change } }, t('editor.copied', { name }));
    const message = t(change ? 'editor.alreadyCopied' : 'editor.otherRotation', { name });
    dispatch(toastShown({ message, isError: !change }));
  }

  return (
    <Screen
      title={t(seriesId ? 'editor.bulkTitle' : 'week.bulkAdd')}
      footer={
        <Button
          label={t(editor.isDeleted ? 'editor.saveAsNew' : 'actions.save')}
          disabled={!canSave}
          onPress={() => finish(editor.toChange(newId))}
        />
      }
    >
      <EventFields editor={editor} shownDate={route.params.shownDate} />
      {problems.startMin || problems.endMin ? null : <SeriesDays {...preview} />}
      {series.length > 0 ? (
        <>
          <Button
            kind="secondary"
            icon={Copy}
            label={t('editor.copyTo')}
            disabled={!canSave}
            onPress={copySeries}
          />
          <Button
            kind="danger"
            icon={Trash}
            label={t('actions.delete')}
            onPress={() => remove([{ change: { remove: series.map(({ id }) => id) } }])}
          />
        </>
      ) : null}
    </Screen>
  );
}
