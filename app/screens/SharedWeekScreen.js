import { useNavigation } from '@react-navigation/native';
import {
  encodeShareLink,
  findCopy,
  isWeekend,
  toDateText,
  weeksToPicture,
} from '@weekly-timetable/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ButtonRow from '../components/share/ButtonRow';
import LessonSheet from '../components/share/LessonSheet';
import Button from '../components/ui/Button';
import Screen from '../components/ui/Screen';
import PagedWeek from '../components/week/PagedWeek';
import { openReceived } from '../store/share';
import { selectTimetables } from '../store/timetables';
import { openInApp } from '../util/installedApp/openInApp';
import { shownLink } from '../util/links/shownLink';
import { APP_LINK_BASE } from '../util/server';

/** The week that a link holds, to look through. Nothing is stored until it is saved. */
export default function SharedWeekScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { timetable } = route.params;
  const hasCopy = useSelector((state) => Boolean(findCopy(selectTimetables(state), timetable)));
  const [lesson, setLesson] = useState(null);
  // A link sent in the holidays opens on the first week of lessons.
  const [firstDate] = weeksToPicture(timetable, toDateText(new Date()));
  // Blocks are told apart by id, and the sender's reminders and hidden days are no part of the page.
  const shown = useMemo(
    () => ({
      ...timetable,
      hideWeekend: timetable.hideWeekend && !timetable.events.some(({ day }) => isWeekend(day)),
      events: timetable.events.map((event, index) => ({
        ...event,
        id: `${index}`,
        reminderMode: 'default',
      })),
    }),
    [timetable],
  );

  // Made afresh, so that the address that was scanned is never kept or opened.
  const link = useMemo(
    () => encodeShareLink(timetable, { baseUrl: APP_LINK_BASE, withNotes: true }),
    [timetable],
  );
  useEffect(() => {
    shownLink.keep(link);
    return shownLink.forget;
  }, [link]);

  function save() {
    dispatch(openReceived(timetable));
    navigation.navigate('ImportPreview');
  }

  const buttons = [
    {
      icon: Users,
      label: t('share.free.question'),
      onPress: () => navigation.navigate('FreeWith', { timetable }),
    },
    openInApp && {
      icon: Smartphone,
      label: t('share.openInApp'),
      onPress: () => openInApp(link),
    },
  ];
  const footer = (
    <>
      <ButtonRow buttons={buttons.filter(Boolean)} />
      <Button label={t(hasCopy ? 'share.updateCopy' : 'share.saveCopy')} onPress={save} />
    </>
  );

  return (
    <Screen title={timetable.name} fill footer={footer}>
      <PagedWeek
        key={firstDate}
        timetable={shown}
        initialDate={firstDate}
        onPressEvent={setLesson}
      />
      {lesson ? <LessonSheet lesson={lesson} onClose={() => setLesson(null)} /> : null}
    </Screen>
  );
}
