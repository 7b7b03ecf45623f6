import { useNavigation } from '@react-navigation/native';
import {
  dayOfDate,
  deleteScopes,
  findOccurrence,
  joinNightsChange,
  saveScopes,
  shownDays,
} from '@weekly-timetable/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EventFields from '../components/editor/EventFields';
import TappedDate from '../components/editor/TappedDate';
import { useEditorActions } from '../components/editor/useEditorActions';
import { useEventForm } from '../components/editor/useEventForm';
import { useOpenedTimetable } from '../components/editor/useOpenedTimetable';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { newId } from '../util/newId';

/** Opens on `{ eventId, date? }`, where `date` is the occurrence's original one, or on a slot. */
export default function EventEditorScreen({ route }) {
  const { day, startMin, endMin } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstDay = useSelector((state) => state.settings.firstDay);
  const { timetable, eventId } = useOpenedTimetable(route.params);
  const event = timetable.events.find(({ id }) => id === eventId);
  // Somebody may have moved the event off the date that was tapped.
  const tapped = route.params.date;
  const date = event && tapped && !findOccurrence(timetable, event, tapped) ? undefined : tapped;
  const editor = useEventForm(timetable, event ? [event] : [], {
    days: [day ?? dayOfDate(new Date())],
    date,
    startMin,
    endMin,
  });
  const actions = useEditorActions(timetable, editor);
  const joining = event && !editor.hasChanges && joinNightsChange(timetable, event);

  const save = () =>
    event
      ? actions.save(saveScopes(editor.editing, newId, { days: shownDays(firstDay) }))
      : actions.finish(editor.toChange(newId));

  function openBulkEditor() {
    editor.markSaved();
    const params = { timetableId: timetable.id, seriesId: event.seriesId, carried: editor.input };
    navigation.replace('BulkEditor', params);
  }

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
      {event && date ? <TappedDate {...{ timetable, event, date }} onChange={actions.act} /> : null}
      {joining ? (
        <Notice
          icon={Moon}
          message={t('editor.splitNight')}
          action={{
            label: t('editor.joinNights', { count: joining.remove.length }),
            onPress: () => actions.finish(joining),
          }}
        />
      ) : null}
      <EventFields editor={editor} />
      {event ? (
        <>
          {/* One date cannot be given to a whole series. */}
          {editor.input.touched.date ? null : (
            <Button
              kind="secondary"
              icon={CalendarRange}
              label={t('editor.openBulk')}
              onPress={openBulkEditor}
            />
          )}
          <Button
            kind="danger"
            icon={Trash}
            label={t('actions.delete')}
            onPress={() => actions.remove(deleteScopes(timetable, event, date))}
          />
        </>
      ) : null}
    </Screen>
  );
}
