import { copyEvents, haveSameTimes, seriesOf } from '@weekly-timetable/core';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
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
import { newId } from '../util/newId';

export default function BulkEditorScreen({ route }) {
  const { timetableId, seriesId } = route.params;
  const { t } = useTranslation();
  const choose = useChoose();
  const commit = useCommitEdit();
  const timetable = useOpenedTimetable(timetableId);
  const others = useSelector(selectTimetables).filter(({ id }) => id !== timetableId);
  const series = seriesOf(timetable, seriesId);
  const editor = useEventForm(timetable, series, { days: [], startMin: timetable.startHour * 60 });
  const { finish, confirmDelete } = useEditorActions(timetable, editor);
  const { preview, problems, canSave } = editor;
  const timesDiffer = series.some((event) => !haveSameTimes(event, series[0]));

  async function copySeries() {
    const target = await choose({
      title: t('editor.copyTo'),
      message: others.length ? undefined : t('editor.nowhereToCopy'),
      options: others.map((other) => ({ label: other.name, value: other })),
    });
    if (!target) return;
    const add = copyEvents(
      preview.events.filter(({ id }) => preview.ids.includes(id)),
      newId,
    );
    commit({ changes: { [target.id]: { add } } }, t('editor.copied', { name: target.name }));
  }

  return (
    <Screen
      title={t(seriesId ? 'editor.bulkTitle' : 'week.bulkAdd')}
      footer={
        <Button
          label={t('actions.save')}
          disabled={!canSave}
          onPress={() => finish(editor.toChange(newId))}
        />
      }
    >
      <EventFields
        timetable={timetable}
        edited={series}
        editor={editor}
        onSave={finish}
        timesNotice={timesDiffer && t('editor.timesDiffer')}
      />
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
            onPress={() => confirmDelete([{ label: t('editor.allDays'), events: series }])}
          />
        </>
      ) : null}
    </Screen>
  );
}
