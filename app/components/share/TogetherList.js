import { groupBy, subjectKey } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../util/joinParts';
import { formatDay, formatTime } from '../../util/time/format';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

/** The lessons of `days` that several `people` attend, a line for each subject and company. */
export default function TogetherList({ days, people }) {
  const { t } = useTranslation();
  const subjects = groupBy(
    days.flatMap(({ together }) => together),
    (each) => `${each.people} ${subjectKey(each.lesson.title)}`,
  );
  if (!subjects.size) return null;
  return (
    <Section title={t('share.free.together')}>
      {[...subjects].map(([key, all]) => (
        <ListRow
          key={key}
          label={all[0].lesson.title}
          detail={all
            .map(({ lesson }) => `${formatDay(lesson.day)} ${formatTime(lesson.startMin)}`)
            .join(', ')}
          value={
            people.length > 2
              ? joinParts(...all[0].people.map((index) => people[index].name))
              : undefined
          }
        />
      ))}
    </Section>
  );
}
