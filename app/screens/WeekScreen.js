import { useNavigation } from '@react-navigation/native';
import { isWeekend, shownDays } from '@weekly-timetable/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PendingSyncBadge from '../components/family/PendingSyncBadge';
import ReminderNotices from '../components/reminders/ReminderNotices';
import ResumeDraftNotice from '../components/review/ResumeDraftNotice';
import NoTimetable from '../components/timetables/NoTimetable';
import AddButton from '../components/ui/AddButton';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import EmptyWeek from '../components/week/EmptyWeek';
import LiveWeek from '../components/week/LiveWeek';
import { useWaysToAdd } from '../components/week/useWaysToAdd';
import { useChoose } from '../context/choices';
import { selectActiveTimetable } from '../store/timetables';

export default function WeekScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const timetable = useSelector(selectActiveTimetable);
  const firstDay = useSelector((state) => state.settings.firstDay);
  const ways = useWaysToAdd(timetable?.id);
  const [peekingId, setPeekingId] = useState(null);

  const timetableId = timetable?.id;
  const hiddenCount = timetable?.hideWeekend
    ? timetable.events.filter(({ day }) => isWeekend(day)).length
    : 0;
  const isPeeking = hiddenCount > 0 && peekingId === timetableId;
  const hidesWeekend = timetable?.hideWeekend && !isPeeking;
  const days = useMemo(() => shownDays(firstDay, hidesWeekend), [firstDay, hidesWeekend]);

  const editEvent = useCallback(
    (event) =>
      navigation.navigate('EventEditor', { timetableId: event.timetableId, eventId: event.id }),
    [navigation],
  );
  const addAtSlot = (slot) => navigation.navigate('EventEditor', { timetableId, ...slot });

  async function openAddMenu() {
    const options = Object.values(ways).map(({ onPress, ...way }) => ({ ...way, value: onPress }));
    (await choose({ title: t('week.add'), options }))?.();
  }

  return (
    <Screen title={t('week.title')} fill>
      <ResumeDraftNotice />
      <ReminderNotices />
      {hiddenCount > 0 ? (
        <Button
          kind="plain"
          compact
          label={isPeeking ? t('week.hideWeekend') : t('week.hidden', { count: hiddenCount })}
          onPress={() => setPeekingId(isPeeking ? null : timetableId)}
        />
      ) : null}
      {timetable ? (
        <>
          <LiveWeek
            timetable={timetable}
            days={days}
            onPressEvent={editEvent}
            onPressSlot={addAtSlot}
          />
          {timetable.events.length === 0 ? <EmptyWeek ways={ways} /> : null}
          <PendingSyncBadge floating />
          <AddButton label={t('week.add')} onPress={openAddMenu} />
        </>
      ) : (
        <NoTimetable />
      )}
    </Screen>
  );
}
