import { byWeekOrder, eventsWithIds } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../util/joinParts';
import { formatDate, formatDay, formatTimes } from '../../util/time/format';
import { formatLetters } from '../common/wording';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import Text from '../ui/Text';

const MOST_SHOWN = 30;

const weeklyFirst = (a, b) => (a.date ?? '').localeCompare(b.date ?? '') || byWeekOrder(a, b);

/** Every event of the series as it will be once saved. */
export default function SeriesDays({ timetable, ids }) {
  const { t } = useTranslation();
  const series = eventsWithIds(timetable, ids).sort(weeklyFirst);
  if (!series.length) return null;
  const weeksOf = ({ weeks, date }) =>
    weeks &&
    !date &&
    timetable.rotation &&
    t('editor.repeats.week', { letters: formatLetters(weeks) });
  return (
    <Section title={t('editor.inSeries', { count: series.length })}>
      {series.slice(0, MOST_SHOWN).map((event) => (
        <ListRow
          key={event.id}
          label={event.date ? formatDate(event.date) : formatDay(event.day, 'long')}
          detail={joinParts(weeksOf(event), event.location, event.teacher)}
          value={formatTimes(event)}
        />
      ))}
      {series.length > MOST_SHOWN ? (
        <Text color="muted">{t('editor.andMore', { more: series.length - MOST_SHOWN })}</Text>
      ) : null}
    </Section>
  );
}
