import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import SyncBadge from '../components/family/SyncBadge';
import ReminderNotices from '../components/reminders/ReminderNotices';
import ResumeDraftNotice from '../components/draft/ResumeDraftNotice';
import NoTimetable from '../components/timetables/NoTimetable';
import { useCreateTimetable } from '../components/timetables/useCreateTimetable';
import NowAndNext from '../components/today/NowAndNext';
import AddButton, { ADD_BUTTON_CLEARANCE } from '../components/ui/AddButton';
import Screen from '../components/ui/Screen';
import EmptyWeek from '../components/week/EmptyWeek';
import TimetablePage from '../components/week/TimetablePage';
import { useFollowTimeZone } from '../components/week/useFollowTimeZone';
import { useWaysToAdd } from '../components/week/useWaysToAdd';
import { useChoose } from '../context/choices';
import { selectActiveTimetable } from '../store/timetables';

export default function WeekScreen() {
  const { t } = useTranslation();
  const choose = useChoose();
  const timetable = useSelector(selectActiveTimetable);
  const week = useRef(null);
  const ways = useWaysToAdd(timetable?.id, week);
  const create = useCreateTimetable();
  useFollowTimeZone();

  const openAddMenu = useLatestCallback(async () => {
    const options = Object.values(ways).map(({ onPress, ...way }) => ({ ...way, value: onPress }));
    (await choose({ title: t('week.add'), options }))?.();
  });

  return (
    <Screen title={t('week.title')} fill>
      <ResumeDraftNotice />
      <ReminderNotices />
      {timetable ? (
        <>
          <NowAndNext timetable={timetable} />
          <View style={styles.grid}>
            <TimetablePage
              ref={week}
              timetable={timetable}
              bottomSpace={ADD_BUTTON_CLEARANCE}
              onCreate={create}
            />
            <SyncBadge floating />
            <AddButton label={t('week.add')} onPress={openAddMenu} />
          </View>
          {timetable.events.length === 0 ? <EmptyWeek ways={ways} /> : null}
        </>
      ) : (
        <NoTimetable />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
