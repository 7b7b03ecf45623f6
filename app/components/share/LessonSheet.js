import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatTimes } from '../../util/time/format';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import { describeRepeats } from './describeDifferences';

/** One occurrence of someone else's timetable, to read. */
export default function LessonSheet({ lesson, onClose }) {
  const { t } = useTranslation();
  const status = (lesson.cancelled && t('week.cancelled')) || (lesson.changed && t('week.changed'));
  return (
    <Sheet title={lesson.title} onClose={onClose}>
      {status ? <Notice tone="warning" message={status} /> : null}
      <View>
        <ListRow
          icon={Clock}
          label={`${formatDate(lesson.date)} ${formatTimes(lesson)}`}
          detail={describeRepeats(lesson)}
        />
        {lesson.location ? <ListRow icon={MapPin} label={lesson.location} /> : null}
        {lesson.teacher ? <ListRow icon={User} label={lesson.teacher} /> : null}
        {lesson.note ? <ListRow icon={StickyNote} label={lesson.note} /> : null}
      </View>
    </Sheet>
  );
}
