import { useNavigation } from '@react-navigation/native';
import { dayOfDate, seriesOf } from '@weekly-timetable/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import EventFields from '../components/editor/EventFields';
import { useEditorActions } from '../components/editor/useEditorActions';
import { useEventForm } from '../components/editor/useEventForm';
import { useOpenedTimetable } from '../components/editor/useOpenedTimetable';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import { useChoose } from '../context/choices';
import { newId } from '../util/newId';

export default function EventEditorScreen({ route }) {
  const { timetableId, eventId, day, startMin } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const timetable = useOpenedTimetable(timetableId);
  const edited = timetable.events.filter(({ id }) => id === eventId);
  const [event] = edited;
  const series = event ? seriesOf(timetable, event.seriesId) : [];
  const followers = series.filter((other) => other !== event);
  const editor = useEventForm(timetable, edited, {
    days: [day ?? dayOfDate(new Date())],
    startMin: startMin ?? timetable.startHour * 60,
  });
  const { finish, confirmDelete } = useEditorActions(timetable, editor);

  async function save() {
    const { form, changedFields, toChange } = editor;
    const concernsSeries = followers.length > 0 && changedFields.some((field) => field !== 'days');
    if (!concernsSeries) return finish(toChange(newId));
    // Renamed on its own, it is another subject and leaves the series.
    const isAnotherSubject = changedFields.includes('title') && form.seriesId === event.seriesId;
    const alone = isAnotherSubject ? { form: { ...form, seriesId: newId() } } : {};
    const scope = await choose({
      title: t('editor.scopeTitle'),
      options: [
        { label: t('editor.thisDay'), icon: CalendarDays, value: alone },
        { label: t('editor.allDays'), icon: CalendarRange, value: { followers } },
      ],
    });
    if (scope) finish(toChange(newId, scope));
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
      footer={<Button label={t('actions.save')} disabled={!editor.canSave} onPress={save} />}
    >
      <EventFields timetable={timetable} edited={edited} editor={editor} onSave={finish} />
      {event ? (
        <>
          <Button
            kind="secondary"
            icon={CalendarRange}
            label={t('editor.openBulk')}
            onPress={() =>
              navigation.replace('BulkEditor', { timetableId, seriesId: event.seriesId })
            }
          />
          <Button kind="danger" icon={Trash} label={t('actions.delete')} onPress={remove} />
        </>
      ) : null}
    </Screen>
  );
}
