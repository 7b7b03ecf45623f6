import { useNavigation } from '@react-navigation/native';
import { dayOfDate, seriesOf } from '@weekly-timetable/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import EventFields from '../components/editor/EventFields';
import { formatDays } from '../components/editor/wording';
import { useEditorActions } from '../components/editor/useEditorActions';
import { useEventForm } from '../components/editor/useEventForm';
import { useOpenedTimetable } from '../components/editor/useOpenedTimetable';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { useChoose } from '../context/choices';
import { newId } from '../util/newId';

export default function EventEditorScreen({ route }) {
  const { day, startMin, endMin } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const { timetable, eventId } = useOpenedTimetable(route.params);
  const edited = timetable.events.filter(({ id }) => id === eventId);
  const [event] = edited;
  const series = event ? seriesOf(timetable, event.seriesId) : [];
  const followers = series.filter((other) => other !== event);
  const editor = useEventForm(timetable, edited, {
    days: [day ?? dayOfDate(new Date())],
    startMin: startMin ?? timetable.startHour * 60,
    endMin,
  });
  const { finish, confirmDelete } = useEditorActions(timetable, editor);

  async function save() {
    const alone = editor.toChange(newId);
    if (!event || followers.length === 0) return finish(alone);
    const all = editor.toChange(newId, followers);
    const changing = series.filter(({ id }) => all.update.some((update) => update.id === id));
    const detail = t('editor.changesDays', { days: formatDays(changing.map((each) => each.day)) });
    if (!changing.some((other) => other !== event)) return finish(alone);
    const change = await choose({
      title: t('editor.scopeTitle'),
      options: [
        { label: t('editor.thisDay'), icon: CalendarDays, value: alone },
        { label: t('editor.allDays'), detail, icon: CalendarRange, value: all },
      ],
    });
    if (change) finish(change);
  }

  function openBulkEditor() {
    editor.markSaved();
    const params = { timetableId: timetable.id, seriesId: event.seriesId, carried: editor.input };
    navigation.replace('BulkEditor', params);
  }

  const remove = () =>
    confirmDelete(
      followers.length
        ? [
            { label: t('editor.thisDay'), events: edited },
            { label: t('editor.allDays'), events: series },
          ]
        : [{ label: t('actions.delete'), events: edited }],
    );

  return (
    <Screen
      title={t(eventId ? 'editor.editTitle' : 'week.newEvent')}
      footer={
        <Button
          label={t(editor.isDeleted ? 'editor.saveAsNew' : 'actions.save')}
          disabled={!editor.canSave}
          onPress={save}
        />
      }
    >
      <EventFields timetable={timetable} edited={edited} editor={editor} onSave={finish} />
      {event ? (
        <>
          <Button
            kind="secondary"
            icon={CalendarRange}
            label={t('editor.openBulk')}
            onPress={openBulkEditor}
          />
          <Button kind="danger" icon={Trash} label={t('actions.delete')} onPress={remove} />
        </>
      ) : null}
    </Screen>
  );
}
