import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import TimetableShare from '../components/share/TimetableShare';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import { selectTimetable } from '../store/timetables';

export default function ShareScreen({ route }) {
  const { t } = useTranslation();
  const timetable = useSelector((state) => selectTimetable(state, route.params.timetableId));
  if (timetable?.events.length) return <TimetableShare timetable={timetable} />;
  return (
    <Screen title={t('share.title')}>
      <EmptyState
        icon={CalendarPlus}
        title={t('share.empty.title')}
        message={t('share.empty.message')}
      />
    </Screen>
  );
}
