import { useNavigation } from '@react-navigation/native';
import {
  deleteScopes,
  findOccurrence,
  joinNightsChange,
  saveScopes,
  scopesToAsk,
  shownDays,
  toDateText,
  weekdayOn,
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
import { formatDate } from '../util/time/format';

/**
 * Opens on `{ eventId, date? }`, where `date` is the occurrence's original one, on a slot, or on
 * the `shownDate` of Week.
 */
export default function EventEditorScreen({ route }) {
  const { day, startMin, endMin, shownDate = toDateText(new Date()) } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstDay = useSelector((state) => state.settings.firstDay);
  const { timetable, eventId } = useOpenedTimetable(route.params);
  const event = timetable.events.find(({ id }) => id === eventId);
  // Somebody may have moved the event off the date that was tapped.
  const tapped = route.params.date;
  const date = event && tapped && !findOccurrence(timetable, event, tapped) ? undefined : tapped;
  const editor = useEventForm(timetable, event ? [event] : [], {
    days: [day ?? weekdayOn(shownDate)],
    date,
    startMin,
    endMin,
  });
  const actions = useEditorActions(timetable, editor);
  const joining = event && !editor.hasChanges && joinNightsChange(timetable, event);

  const { editing, canSave } = editor;
  const { asked, offered } =
    event && canSave
      ? scopesToAsk(saveScopes(editing, newId, { days: shownDays(firstDay) }), editing)
      : {};
  const save = () => (asked ? actions.save(asked) : actions.finish(editor.toChange(newId)));

  function openBulkEditor() {
    editor.markSaved();
    const params = { timetableId: timetable.id, seriesId: event.seriesId, carried: editor.input };
    navigation.replace('BulkEditor', params);
  }

  return (
    <Screen
      title={t(eventId ? 'editor.editTitle' : 'week.newEvent')}
      footer={
        <>
          {offered ? (
            <Button
              kind="plain"
              compact
              label={t('editor.saveForDate', { date: formatDate(date) })}
              onPress={() => actions.finish(offered.change)}
            />
          ) : null}
          <Button
            label={t(editor.isDeleted ? 'editor.saveAsNew' : 'actions.save')}
            disabled={!canSave}
            onPress={save}
          />
        </>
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
      <EventFields editor={editor} shownDate={shownDate} />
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
