import { byWeekOrder } from '@weekly-timetable/core';
import { useTranslation } from 'react-i18next';
import { formatDay, formatTimes } from '../../util/time/format';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

/** Every event of the series as it will be once saved. */
export default function SeriesDays({ events, ids }) {
  const { t } = useTranslation();
  const series = events.filter((event) => ids.includes(event.id)).sort(byWeekOrder);
  if (!series.length) return null;
  return (
    <Section title={t('editor.inSeries', { count: series.length })}>
      {series.map((event) => (
        <ListRow
          key={event.id}
          label={formatDay(event.day, 'long')}
          detail={event.location}
          value={formatTimes(event)}
        />
      ))}
    </Section>
  );
}
